import { Share } from 'react-native';

/** The parent picks where it goes: a files app stores it as a file, and mail takes it as text. See the web twin. */
export async function shareText(fileName: string, text: string): Promise<void> {
  await Share.share({ title: fileName, message: text }, { subject: fileName });
}
