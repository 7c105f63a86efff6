import { useRef, useState, type JSX } from 'react';
import styled from 'styled-components/native';
import { labels, pictures } from '../../content/labels';
import { useDigits } from '../../hooks/useDigits';
import { useLockSeconds } from './useLockSeconds';
import { usePage } from '../../hooks/usePage';
import { gateQuestion } from '../../rules/gate';
import { answerGate } from '../../state/gate';
import { colours, radii, space } from '../../theme';
import { GRID_GAP, Grid, cellWidth } from '../Grid';
import { Hero } from '../Hero';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Centre } from '../layout';
import { Touchable } from '../Touchable';

/** One question and one try. The right answer opens the gate. */
export function GatePanel({ onWrong }: { onWrong: () => void }): JSX.Element {
  const digits = useDigits();
  const width = cellWidth(Math.min(usePage().width, 400), 2);
  const seconds = useLockSeconds();
  const [question] = useState(() => gateQuestion(Math.random));
  const answered = useRef(false);

  function answer(choice: number): void {
    // The choices can still be tapped while the screen slides away.
    if (answered.current) return;
    answered.current = true;
    if (!answerGate(question, choice)) onWrong();
  }

  if (seconds > 0) {
    const countdown = (
      <Label testID="gate-locked" role="timer" size="hero" colour={colours.primaryDeep}>
        {digits(seconds)}
      </Label>
    );
    return <Hero image={pictures.parent.locked} title={labels.parent.gateLocked} detail={countdown} />;
  }
  return (
    <Panel>
      <Icon name="lock" size={56} />
      <Label testID="gate-question" size="hero">
        {digits(question.factors.join(' × '))}
      </Label>
      <Grid style={{ width: 2 * width + GRID_GAP }}>
        {question.choices.map((choice) => (
          <Choice
            key={choice}
            testID="gate-choice"
            label={digits(choice)}
            speaks="never"
            onPress={() => answer(choice)}
            style={{ width }}
          >
            <Label size="hero" colour={colours.primaryDeep}>
              {digits(choice)}
            </Label>
          </Choice>
        ))}
      </Grid>
    </Panel>
  );
}

const Panel = styled(Centre)`
  gap: ${space.md}px;
  padding-bottom: ${space.xxl}px;
`;

const Choice = styled(Touchable)`
  padding: ${space.sm}px;
  border-radius: ${radii.lg}px;
  background-color: ${colours.primaryPale};
`;
