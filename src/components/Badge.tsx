import type { JSX } from 'react';
import styled from 'styled-components/native';
import { colours, radii } from '../theme';
import { Icon } from './Icon';

/** A tick or a cross in the corner of whatever holds it. */
export function Badge({ mark, size = 30 }: { mark: 'check' | 'cross'; size?: number }): JSX.Element {
  return (
    <Disc style={{ width: size, height: size, backgroundColor: mark === 'check' ? colours.right : colours.wrong }}>
      <Icon name={mark} size={size * 0.62} colour={colours.surface} />
    </Disc>
  );
}

const Disc = styled.View`
  position: absolute;
  top: 2px;
  end: 2px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${colours.surface};
  border-radius: ${radii.round}px;
`;
