import { Fragment, type JSX, type ReactNode } from 'react';
import styled from 'styled-components/native';
import type { Option } from '../../contracts/exercise';
import type { TileLayout } from './tileLayout';

interface TilesProps {
  options: readonly Option[];
  layout: TileLayout;
  children: (option: Option) => ReactNode;
}

/** Sets tiles out in their layout's columns. They stay siblings, so that turning the phone loses none mid-drag. */
export function Tiles({ options, layout: { columns, gap, sizeOf }, children }: TilesProps): JSX.Element {
  // One point over, since a phone rounds each tile to its own pixels.
  const width = options.slice(0, columns).reduce((sum, option) => sum + sizeOf(option).width + gap, 1 - gap);
  return (
    <Wrapped style={{ width, gap }}>
      {options.map((option) => (
        <Fragment key={option.id}>{children(option)}</Fragment>
      ))}
    </Wrapped>
  );
}

const Wrapped = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
`;
