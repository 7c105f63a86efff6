import { useMemo, type ComponentType, type JSX } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Room } from '../../contracts/activity';
import type { Question } from '../../contracts/exercise';
import { useTapShield } from '../../hooks/useTapShield';
import { BuildWord } from './BuildWord';
import { ChooseOne } from './ChooseOne';
import { Classify } from './Classify';
import { DragToTarget } from './DragToTarget';
import { OrderLetters } from './OrderLetters';
import { PART_GAP, layOutQuestion } from './questionLayout';
import type { RendererProps } from './renderer';
import { useQuestion, type QuestionOptions } from './useQuestion';

const RENDERERS: { [Type in Question['type']]: ComponentType<RendererProps<Question & { type: Type }>> } = {
  'choose-one': ChooseOne,
  'odd-one-out': ChooseOne,
  'missing-letter': ChooseOne,
  'drag-to-target': DragToTarget,
  classify: Classify,
  'order-letters': OrderLetters,
  'build-word': BuildWord,
};
const STAGE = { alignItems: 'center', justifyContent: 'center', gap: PART_GAP } as const;

/** Plays one question to the end of its confirmation. Give each question its own `key`. */
export function QuestionPlayer({ width, height, ...options }: QuestionOptions & Room): JSX.Element {
  const inPlay = useQuestion(options);
  const { question } = inPlay;
  const layout = useMemo(() => layOutQuestion(question, { width, height }), [question, width, height]);
  useTapShield();
  const Renderer = RENDERERS[question.type] as ComponentType<RendererProps>;
  return (
    <GestureHandlerRootView
      testID="question"
      style={[STAGE, { width, height, flexDirection: layout.beside ? 'row' : 'column' }]}
    >
      <Renderer {...inPlay} layout={layout} />
    </GestureHandlerRootView>
  );
}
