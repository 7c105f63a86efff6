import type { JSX } from 'react';
import { useDigits } from '../../hooks/useDigits';
import { colours } from '../../theme';
import { Label } from '../Label';

/** The name comes first and the number after it, since a counted noun changes with its number. */
export function Tally({ label, count, testID }: { label: string; count: number; testID: string }): JSX.Element {
  const digits = useDigits();
  return (
    <Label testID={testID} size="caption" colour={colours.inkSoft}>
      {`${label}: ${digits(count)}`}
    </Label>
  );
}
