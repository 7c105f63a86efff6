import type { ComponentType, JSX } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { labels } from '../../content/labels';
import type { Question } from '../../contracts/exercise';
import { useDigits } from '../../hooks/useDigits';
import { usePage } from '../../hooks/usePage';
import { useRun } from './useRun';
import { space } from '../../theme';
import { Label } from '../Label';
import { ProgressBar } from '../ProgressBar';
import { Result } from '../Result';
import { BuildWord } from './BuildWord';
import { ChooseOne } from './ChooseOne';
import { Classify } from './Classify';
import { DragToTarget } from './DragToTarget';
import { MissingLetter } from './MissingLetter';
import { OrderLetters } from './OrderLetters';
import { PROMPT_HEIGHT, Prompt } from './Prompt';
import { isVisible, type RendererProps } from './renderer';

export interface AttemptProps {
  exerciseId: string;
  /** Called afresh for each attempt. */
  ask: () => readonly Question[];
  onAgain: () => void;
  onBack: () => void;
}

const RENDERERS: { [Type in Question['type']]: ComponentType<RendererProps<Question & { type: Type }>> } = {
  'choose-one': ChooseOne,
  'odd-one-out': ChooseOne,
  'missing-letter': MissingLetter,
  'drag-to-target': DragToTarget,
  classify: Classify,
  'order-letters': OrderLetters,
  'build-word': BuildWord,
};

/** The progress bar and the gaps under it and under the prompt. */
const TRIM = space.sm + 2 * space.md;
const STAGE = { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' } as const;

export function Attempt({ exerciseId, ask, onAgain, onBack }: AttemptProps): JSX.Element {
  const { width, height } = usePage();
  const digits = useDigits();
  const { run, total, question, clips, stars, answer } = useRun(exerciseId, ask);
  if (stars !== undefined) {
    return (
      <Result stars={stars} onAgain={onAgain} onBack={onBack}>
        <Label testID="result-score" size="title">
          {`${digits(run.rightFirstTries)} ${labels.runner.outOf} ${digits(total)}`}
        </Label>
      </Result>
    );
  }
  const Renderer = RENDERERS[question.type] as ComponentType<RendererProps<Question>>;
  const heard = question.subject?.sayAr;
  return (
    <>
      <ProgressBar
        testID="run-progress"
        label={labels.home.exercises}
        value={run.index + Number(run.solved)}
        max={total}
      />
      <Prompt
        text={question.promptAr}
        clips={clips}
        target={isVisible(question.subject) ? undefined : heard}
        revealed={run.solved}
        width={width}
      />
      <GestureHandlerRootView key={run.index} testID={`question-${run.index}`} style={STAGE}>
        <Renderer
          question={question}
          run={run}
          width={width}
          height={height - PROMPT_HEIGHT - TRIM}
          onAnswer={answer}
        />
      </GestureHandlerRootView>
    </>
  );
}
