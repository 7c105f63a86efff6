import { styleDigits } from '../arabic/digits';
import { useSetting } from '../state/settings';

/** Writes numbers in the numeral style that the parent chose. */
export function useDigits(): (value: number | string) => string {
  const numerals = useSetting('numerals');
  return (value) => styleDigits(value, numerals);
}
