import { memo, type JSX } from 'react';
import { View } from 'react-native';
import type { Item } from '../../contracts/topic';
import { gameVisual } from '../../rules/gameTurns';
import { TOUCH, space } from '../../theme';
import { VisualView } from '../VisualView';
import { Label } from '../Label';
import { CARD, Row } from '../layout';
import { SpeakButton } from '../SpeakButton';
import { TaughtText } from '../TaughtText';
import { PROMPT_HEIGHT } from './gameLayout';

interface GamePromptProps {
  prompt: string;
  target: Item;
  /** Shows the target's word and, for a child who can't read it, the target itself. */
  unheard: boolean;
  /** Shows the target's word alone, once it is hit. */
  revealed: boolean;
  stacked: boolean;
  width: number;
}

export const GamePrompt = memo(function GamePrompt(props: GamePromptProps): JSX.Element {
  const { prompt, target, unheard, revealed, stacked, width } = props;
  const textWidth = stacked ? width : width - (TOUCH + space.sm) * (unheard ? 2 : 1);
  return (
    <Row style={stacked && { flexDirection: 'column' }}>
      <SpeakButton testID="prompt-listen" variant="primary" clips={[prompt, target.wordAr]} />
      <View style={{ width: textWidth, height: PROMPT_HEIGHT, alignItems: 'center', justifyContent: 'center' }}>
        {!revealed && (
          <Label testID="prompt" size={unheard ? 'caption' : 'heading'} maxFontSizeMultiplier={1.1}>
            {prompt}
          </Label>
        )}
        {(unheard || revealed) && (
          <TaughtText testID="prompt-target" text={target.wordAr} size={revealed ? 40 : 28} fitWidth={textWidth} />
        )}
      </View>
      {unheard && (
        <View testID="game-hint" style={CARD}>
          <VisualView visual={gameVisual(target)} width={TOUCH} />
        </View>
      )}
    </Row>
  );
});
