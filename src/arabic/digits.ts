import type { Numerals } from '../contracts/records';

const ARABIC_INDIC = '٠١٢٣٤٥٦٧٨٩';

/** Restyles every digit of a number, or of a text such as "3 / 10". */
export function styleDigits(value: number | string, numerals: Numerals): string {
  const text = String(value);
  return numerals === 'western' ? text : text.replace(/\d/g, (digit) => ARABIC_INDIC[Number(digit)]).replace('%', '٪');
}
