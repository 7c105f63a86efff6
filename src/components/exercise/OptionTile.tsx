import type { JSX } from 'react';
import type { Option, Question } from '../../contracts/exercise';
import type { Tries } from '../../rules/answers';
import type { OptionLayout } from './optionLayout';
import { FaceTile } from './FaceTile';

interface OptionTileProps {
  option: Option;
  question: Question;
  tries: Tries;
  layout: OptionLayout;
  onPress: () => void;
}

/** One of the options to pick from, marked once it has been tried. */
export function OptionTile({ option, question, tries, layout, onPress }: OptionTileProps): JSX.Element {
  const isFound = tries.solved && option.id === question.answer;
  const state = isFound ? 'right' : tries.misses.includes(option.id) ? 'wrong' : undefined;
  return (
    <FaceTile
      testID="option"
      face={option}
      width={layout.width}
      height={layout.height}
      state={state}
      onPress={onPress}
    />
  );
}
