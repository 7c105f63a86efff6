import { useState, type JSX } from 'react';
import type { TouchableProps } from '../Touchable';
import { Line } from './Line';

/** A line that shows and hides a long text. */
export function Disclosure({ children, ...line }: TouchableProps): JSX.Element {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Line {...line} aria-expanded={open} icon={open ? 'cross' : 'plus'} onPress={() => setOpen(!open)} />
      {open && children}
    </>
  );
}
