import type { JSX } from 'react';
import type { Option } from '../../contracts/exercise';
import { hintedOption } from '../../rules/answers';
import { VisualTile, type TileState } from './VisualTile';
import type { RendererProps } from './renderer';

interface OptionTileProps extends RendererProps {
  option: Option;
  /** Left out, a tap gives this option as the answer. */
  onPress?: () => void;
}

function stateOf({ option: { id }, question, tries, namedId }: OptionTileProps): TileState {
  if (tries.solved) return id === question.answer ? 'right' : 'passed';
  if (tries.misses.includes(id)) return 'wrong';
  if (id === hintedOption(question, tries)) return 'hinted';
  return id === namedId ? 'lit' : 'plain';
}

/** One of the options to pick from, marked once it has been tried. */
export function OptionTile(props: OptionTileProps): JSX.Element {
  const { option, layout, answer, onPress } = props;
  const size = layout.answers.tiles.sizeOf(option);
  return (
    <VisualTile
      testID="option"
      visual={option}
      {...size}
      state={stateOf(props)}
      onPress={onPress ?? (() => answer(option.id))}
    />
  );
}
