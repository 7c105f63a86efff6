import { useRef, useState, type JSX } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { styleDigits } from '../../arabic/digits';
import { labels, pictures } from '../../content/labels';
import { useDigits } from '../../hooks/useDigits';
import { useLockSeconds } from './useLockSeconds';
import { usePage } from '../../hooks/usePage';
import { gateQuestion } from '../../rules/gate';
import { answerGate } from '../../state/gate';
import { useSetting } from '../../state/settings';
import { colours, radii, space } from '../../theme';
import { GRID_GAP, Grid, cellWidth } from '../Grid';
import { Hero } from '../Hero';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Centre, Row } from '../layout';
import { Touchable } from '../Touchable';

/** One question and one try. Every number is in both digit styles, since the setting lies behind the gate. */
export function GatePanel({ onWrong }: { onWrong: () => void }): JSX.Element {
  const digits = useDigits();
  const otherStyle = useSetting('numerals') === 'arabic' ? 'western' : 'arabic';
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
      <Row style={{ gap: space.lg }}>
        <Label testID="gate-question" size="hero">
          {digits(question.factors.join(' × '))}
        </Label>
        <Icon name="lock" size={40} />
        <Label testID="gate-question-twin" size="hero" aria-hidden>
          {styleDigits(question.factors.join(' × '), otherStyle)}
        </Label>
      </Row>
      <Grid style={{ width: 2 * width + GRID_GAP }}>
        {question.choices.map((choice) => (
          <View key={choice}>
            <Choice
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
            <Twin size="title" colour={colours.inkSoft} aria-hidden style={{ pointerEvents: 'none' }}>
              {styleDigits(choice, otherStyle)}
            </Twin>
          </View>
        ))}
      </Grid>
    </Panel>
  );
}

const Panel = styled(Centre)`
  gap: ${space.md}px;
`;

const Choice = styled(Touchable)`
  padding-bottom: ${space.xl}px;
  border-radius: ${radii.lg}px;
  background-color: ${colours.primaryPale};
`;

const Twin = styled(Label)`
  position: absolute;
  bottom: 0;
  width: 100%;
`;
