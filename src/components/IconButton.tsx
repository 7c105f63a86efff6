import type { JSX } from 'react';
import styled from 'styled-components/native';
import { TOUCH, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { VARIANTS, type Variant } from './variants';

export interface IconButtonProps extends TouchableProps {
  /** Leave it out to show the children instead. */
  icon?: IconName;
  variant?: Variant;
  size?: number;
}

export function IconButton({
  icon,
  variant = 'secondary',
  size = TOUCH,
  children,
  ...props
}: IconButtonProps): JSX.Element {
  const { ground, ink } = VARIANTS[variant];
  return (
    <Disc {...props} $ground={ground} $size={size}>
      {icon ? <Icon name={icon} colour={ink} size={size * 0.48} /> : children}
    </Disc>
  );
}

const Disc = styled(Touchable)<{ $ground: string; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${radii.round}px;
  background-color: ${({ $ground }) => $ground};
`;
