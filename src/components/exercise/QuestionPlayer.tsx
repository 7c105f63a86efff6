import type { ComponentType, JSX } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Room } from '../../contracts/activity';
import type { Question } from '../../contracts/exercise';
import { questionClips } from '../../rules/questionSpeech';
import { space } from '../../theme';
import { BuildWord } from './BuildWord';
import { ChooseOne } from './ChooseOne';
import { Classify } from './Classify';
import { DragToTarget } from './DragToTarget';
import { MissingLetter } from './MissingLetter';
import { OrderLetters } from './OrderLetters';
import { PROMPT_HEIGHT, Prompt } from './Prompt';
import type { RendererProps } from './renderer';
import { useQuestion, type QuestionOptions } from './useQuestion';

const RENDERERS: { [Type in Question['type']]: ComponentType<RendererProps<Question & { type: Type }>> } = {
  'choose-one': ChooseOne,
  'odd-one-out': ChooseOne,
  'missing-letter': MissingLetter,
  'drag-to-target': DragToTarget,
  classify: Classify,
  'order-letters': OrderLetters,
  'build-word': BuildWord,
};

/** Plays one question to the end of its confirmation. Give each question its own `key`. */
export function QuestionPlayer({ width, height, ...options }: QuestionOptions & Room): JSX.Element {
  const { question, tries, answer } = useQuestion(options);
  const Renderer = RENDERERS[question.type] as ComponentType<RendererProps<Question>>;
  return (
    <GestureHandlerRootView
      testID="question"
      style={{ width, height, alignItems: 'center', justifyContent: 'space-between' }}
    >
      <Prompt text={question.promptAr} clips={questionClips(question)} width={width} />
      <Renderer
        question={question}
        tries={tries}
        width={width}
        height={height - PROMPT_HEIGHT - space.md}
        onAnswer={answer}
      />
    </GestureHandlerRootView>
  );
}
