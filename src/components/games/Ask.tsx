import { memo, type JSX } from 'react';
import { View } from 'react-native';
import { useNarration } from '../../audio/narrator';
import type { Item } from '../../contracts/topic';
import { gameFace } from '../../rules/gameTurns';
import { TOUCH, space } from '../../theme';
import { Prompt } from '../exercise/Prompt';
import { FaceView } from '../FaceView';
import { CARD, Row } from '../layout';

interface AskProps {
  prompt: string;
  target: Item;
  revealed: boolean;
  width: number;
}

/** With sound off it shows the target itself, for a child who can't read its word. */
export const Ask = memo(function Ask({ prompt, target, revealed, width }: AskProps): JSX.Element {
  const soundOn = useNarration((narration) => narration.soundOn);
  return (
    <Row>
      <View style={{ flex: 1 }}>
        <Prompt
          text={prompt}
          clips={[prompt, target.wordAr]}
          target={target.wordAr}
          revealed={revealed}
          width={width - TOUCH - space.sm}
        />
      </View>
      {!soundOn && (
        <View testID="game-hint" style={CARD}>
          <FaceView face={gameFace(target)} width={TOUCH} />
        </View>
      )}
    </Row>
  );
});
