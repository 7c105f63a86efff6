import { inProject } from '../paths';

export interface FontFile {
  weight: string;
  source: string;
  made: string;
}

function fontFile(number: number, weight: string): FontFile {
  const style = `${number}${weight}`;
  return {
    weight,
    source: require.resolve(`@expo-google-fonts/scheherazade-new/${style}/ScheherazadeNew_${style}.ttf`),
    made: inProject('assets/fonts', `hurufi_naskh_${weight.toLowerCase()}.ttf`),
  };
}

export const FONT_FILES = { taught: fontFile(500, 'Medium'), label: fontFile(600, 'SemiBold') };
