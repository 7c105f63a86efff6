import type { JSX } from 'react';
import type { Option, Question } from '../../contracts/exercise';
import type { Run } from '../../rules/answers';
import type { OptionLayout } from './optionLayout';
import { FaceTile } from './FaceTile';

interface OptionTileProps {
  option: Option;
  question: Question;
  run: Run;
  layout: OptionLayout;
  onPress: () => void;
}

/** One of the options to pick from, marked once it has been tried. */
export function OptionTile({ option, question, run, layout, onPress }: OptionTileProps): JSX.Element {
  const isFound = run.solved && option.id === question.answer;
  const verdict = isFound ? 'right' : run.misses.includes(option.id) ? 'wrong' : undefined;
  return (
    <FaceTile
      testID="option"
      face={option}
      width={layout.width}
      height={layout.height}
      verdict={verdict}
      onPress={onPress}
    />
  );
}
