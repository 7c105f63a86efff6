import { bareName } from '../rules/names';

const HIDDEN = '…';
const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;
/** Text written as `\u0633` or `%D8%B3`, in which a name would pass unrecognised. */
const ESCAPED = /(\\u[0-9a-f]{4}|%[0-9a-f]{2})+/gi;

function escapeForPattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Hides ids, and every word of every name however it is cased, vowelled or quoted. */
export function scrub(message: string, names: readonly string[]): string {
  const parts = names.flatMap((name) => bareName(name).split(/[\s"\\]+/)).filter(Boolean);
  const longestFirst = parts.sort((a, b) => b.length - a.length).map(escapeForPattern);
  const plain = bareName(message.replace(ID, ' [id] ').replace(ESCAPED, ' '));
  return parts.length === 0 ? plain : plain.replace(new RegExp(longestFirst.join('|'), 'g'), HIDDEN);
}
