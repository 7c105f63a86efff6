import { NotoNaskhArabic_600SemiBold } from '@expo-google-fonts/noto-naskh-arabic/600SemiBold';
import { ScheherazadeNew_500Medium } from '@expo-google-fonts/scheherazade-new/500Medium';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from '../theme';

/** Whether text may be drawn. A browser redraws it when a font arrives; a phone does not. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.label.family]: NotoNaskhArabic_600SemiBold,
    [fonts.taught.family]: ScheherazadeNew_500Medium,
  });
  return loaded || error !== null || Platform.OS === 'web';
}
