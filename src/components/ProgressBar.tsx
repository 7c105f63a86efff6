import type { JSX } from 'react';
import styled from 'styled-components/native';
import { colours, radii } from '../theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  colour?: string;
  testID?: string;
}

export function ProgressBar({ label, value, max, colour = colours.primary, testID }: ProgressBarProps): JSX.Element {
  return (
    <Track
      accessible
      testID={testID}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
    >
      <Filled style={{ width: `${(100 * value) / max}%`, backgroundColor: colour }} />
    </Track>
  );
}

const Filled = styled.View`
  height: 8px;
  border-radius: ${radii.round}px;
`;

const Track = styled(Filled)`
  align-self: stretch;
  background-color: ${colours.line};
`;
