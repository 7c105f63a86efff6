import { getDocumentAsync } from 'expo-document-picker';
import type { OpenedBackup } from '../../contracts/backup';
import { readBackup } from './backupText';
import { LARGEST_FILE } from './packedText';

/** Any name and type is offered, since mail and chat apps change both. Null if the parent picks nothing. */
export async function pickBackup(): Promise<OpenedBackup | null> {
  try {
    const file = (await getDocumentAsync({ base64: false })).assets?.at(0);
    if (!file) return null;
    if ((file.size ?? 0) > LARGEST_FILE) return { problem: 'copyOversized' };
    // The address is a local file's, so nothing goes to the network.
    return readBackup(await (await fetch(file.uri)).text());
  } catch {
    return { problem: 'copyUnreadable' };
  }
}
