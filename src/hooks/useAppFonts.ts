import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from '../theme';

/** Both at once: on the web, adding a font later makes expo-font load the first again, and its text blinks. */
const FONT_FILES = {
  [fonts.label.family]: require('../../assets/fonts/hurufi_naskh_semibold.ttf'),
  [fonts.taught.family]: require('../../assets/fonts/hurufi_naskh_medium.ttf'),
};

/** Whether text may be drawn. A browser redraws it when its font arrives; a phone does not. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null || Platform.OS === 'web';
}
