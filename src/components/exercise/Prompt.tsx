import type { JSX } from 'react';
import { View } from 'react-native';
import { useNarration } from '../../audio/narrator';
import { Label } from '../Label';
import { Row } from '../layout';
import { SpeakButton } from '../SpeakButton';
import { TaughtText } from '../TaughtText';

interface PromptProps {
  text: string;
  clips: readonly string[];
  /** What the child must listen for, when nothing on screen shows it. */
  target?: string;
  /** Shows the target even though it can be heard. */
  revealed?: boolean;
  width: number;
}

export const PROMPT_HEIGHT = 88;
const BUTTON = 72;

/** The question, and a button that asks it again. With no sound, a listening task shows its target. */
export function Prompt({ text, clips, target, revealed, width }: PromptProps): JSX.Element {
  const unheard = useNarration(({ soundOn, missing }) => !soundOn || Boolean(target && missing[target]));
  const shown = (unheard || revealed) && target;
  return (
    <Row style={{ height: PROMPT_HEIGHT, alignSelf: 'stretch' }}>
      <SpeakButton testID="prompt-listen" variant="primary" size={BUTTON} clips={clips} />
      <View style={{ flex: 1, alignItems: 'center' }}>
        {!revealed || !shown ? (
          <Label
            testID="prompt"
            size={shown ? 'caption' : text.length > 60 ? 'body' : 'heading'}
            maxFontSizeMultiplier={1.1}
          >
            {text}
          </Label>
        ) : null}
        {shown ? (
          <TaughtText testID="prompt-target" text={shown} size={revealed ? 40 : 28} fitWidth={width - BUTTON - 16} />
        ) : null}
      </View>
    </Row>
  );
}
