import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from '../theme';

/** Whether text may be drawn. A browser redraws it when the font arrives; a phone does not. */
export function useLabelFont(): boolean {
  const [loaded, error] = useFonts({ [fonts.label.family]: require('../../assets/fonts/hurufi_naskh_semibold.ttf') });
  return loaded || error !== null || Platform.OS === 'web';
}
