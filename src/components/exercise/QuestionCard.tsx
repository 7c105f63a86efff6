import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { confirmationOf, questionClips } from '../../rules/questionSpeech';
import { TOUCH, colours, radii, space, textSizes, tints } from '../../theme';
import { Cheer } from '../Cheer';
import { VisualView } from '../VisualView';
import { Label } from '../Label';
import { SpeakButton } from '../SpeakButton';
import { Pulse } from './Pulse';
import { CARD_PADDING, insideCard } from './questionLayout';
import type { RendererProps } from './renderer';

/** From this height a card with no subject has its speaker large, over the prompt. */
const TALL = 170;
const PROMPT_SIZES = ['title', 'heading', 'body'] as const;
/** The mean width of a vowelled prompt's characters, in ems, with room for wrapping. */
const CHARACTER_EMS = 0.27;

function Asking({ question, speaking, repeat, layout, alone }: RendererProps & { alone: boolean }): JSX.Element {
  const { width, height } = insideCard(layout.card);
  const stacked = alone && height >= TALL;
  const button = stacked
    ? Math.min(128, height - TOUCH - space.lg)
    : alone
      ? Math.max(TOUCH, Math.min(96, height - space.md))
      : TOUCH;
  const line = stacked ? width : width - button - space.sm;
  const linesAt = (size: keyof typeof textSizes): number =>
    (question.promptAr.length * CHARACTER_EMS * textSizes[size]) / line;
  const size = PROMPT_SIZES.find((name) => linesAt(name) <= (name === 'body' ? 2 : 1)) ?? 'caption';
  return (
    <AskingRow style={{ width, flexDirection: stacked ? 'column' : 'row' }}>
      <View>
        {speaking && <Pulse colour={`${colours.primary}59`} radius={button / 2} reach={button / 10} />}
        <SpeakButton
          testID="prompt-listen"
          variant="primary"
          size={button}
          clips={questionClips(question)}
          onPress={repeat}
        />
      </View>
      <Label
        testID="prompt"
        size={size}
        maxFontSizeMultiplier={1}
        style={[{ flexShrink: 1 }, size === 'body' && { lineHeight: TOUCH / 2 }]}
      >
        {question.promptAr}
      </Label>
    </AskingRow>
  );
}

/** The prompt and its speaker, over the subject. With no subject to show, it writes what was heard once that is found. */
export function QuestionCard({ children, ...props }: RendererProps & { children?: ReactNode }): JSX.Element {
  const { question, tries, layout } = props;
  const found = tries.solved && !children && confirmationOf(question);
  // What is dragged must pass over what it is dropped on.
  const zIndex = question.type === 'classify' ? 1 : 0;
  return (
    <Card
      testID={tries.solved ? 'solved-card' : 'asking-card'}
      style={{ ...layout.card, zIndex }}
      $solved={tries.solved}
    >
      {tries.solved && !tries.misses.length && <Cheer stars={8} reach={Math.min(layout.card.width / 2, 180)} />}
      {found ? (
        <VisualView visual={{ label: found }} {...insideCard(layout.card)} textSize={96} />
      ) : (
        <Asking {...props} alone={!children} />
      )}
      {children}
    </Card>
  );
}

const AskingRow = styled.View`
  align-items: center;
  justify-content: center;
  gap: ${space.sm}px;
`;

const Card = styled.View<{ $solved: boolean }>`
  align-items: center;
  justify-content: space-evenly;
  padding: ${CARD_PADDING}px;
  border-radius: ${radii.lg}px;
  background-color: ${({ $solved }) => ($solved ? colours.rightPale : tints.time.pale)};
`;
