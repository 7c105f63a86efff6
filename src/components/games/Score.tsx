import { memo, type JSX } from 'react';
import styled from 'styled-components/native';
import { useDigits } from '../../hooks/useDigits';
import { gameStars } from '../../rules/stars';
import { colours, radii, space } from '../../theme';
import { Label } from '../Label';
import { Row } from '../layout';
import { Stars } from '../Stars';

interface ScoreProps {
  label: string;
  hits: number;
  testID: string;
}

/** A count of hits, beside the stars that it is worth. */
export const Score = memo(function Score({ label, hits, testID }: ScoreProps): JSX.Element {
  const digits = useDigits();
  return (
    <Pill>
      <Stars count={gameStars(hits)} size={20} />
      <Label testID={testID} aria-label={`${label}: ${digits(hits)}`} size="heading" colour={colours.primaryDeep}>
        {digits(hits)}
      </Label>
    </Pill>
  );
});

const Pill = styled(Row)`
  padding: 0 ${space.sm}px;
  border-radius: ${radii.round}px;
  background-color: ${colours.surface};
`;
