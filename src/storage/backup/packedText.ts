import { fromByteArray, toByteArray } from 'base64-js';
import { Inflate, deflate } from 'pako';
import type { BackupProblem } from '../../contracts/backup';

const VERSION = 1;
const START = /\[hurufi-backup-(\d+)\]/;
const END = '[end]';

/** Both are several times what six children who have done everything need. */
export const LARGEST_FILE = 1_000_000;
const LARGEST_JSON = 4_000_000;

/** Short lines of ASCII between two marks, so that it can travel as the text of a mail. */
export function pack(json: string): string {
  const lines = fromByteArray(deflate(json)).replace(/.{1,72}/g, '$&\n');
  return `[hurufi-backup-${VERSION}]\n${lines}${END}\n`;
}

type Unpacked = { json: string } | { problem: BackupProblem };

/** Stops as soon as the limit is passed. zlib's checksum catches a changed or missing line. */
function inflateWithinLimit(base64: string): Unpacked {
  const [inflater, decoder] = [new Inflate(), new TextDecoder()];
  let [json, whole] = ['', false];
  inflater.onEnd = (status) => void (whole = status === 0);
  inflater.onData = (chunk) => {
    json += decoder.decode(chunk, { stream: true });
    if (json.length > LARGEST_JSON) throw new RangeError('The backup inflates past its limit');
  };
  try {
    inflater.push(toByteArray(base64), true);
  } catch {
    return { problem: json.length > LARGEST_JSON ? 'copyOversized' : 'copyCutOff' };
  }
  return whole ? { json } : { problem: 'copyCutOff' };
}

/** Ignores what mail adds around and between the lines: greetings, quote marks and other line ends. */
export function unpack(text: string): Unpacked {
  if (text.length > LARGEST_FILE) return { problem: 'copyOversized' };
  const start = START.exec(text);
  if (!start) return { problem: 'copyForeign' };
  if (Number(start[1]) > VERSION) return { problem: 'copyNewer' };
  const end = text.indexOf(END, start.index);
  if (end < 0) return { problem: 'copyCutOff' };
  return inflateWithinLimit(text.slice(start.index + start[0].length, end).replace(/[^A-Za-z0-9+/=]/g, ''));
}
