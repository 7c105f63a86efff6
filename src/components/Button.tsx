import type { JSX } from 'react';
import styled from 'styled-components/native';
import { radii, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';
import { VARIANTS, type Variant } from './variants';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: Variant;
  icon?: IconName;
}

export function Button({ variant = 'primary', icon, ...props }: ButtonProps): JSX.Element {
  const { ground, ink } = VARIANTS[variant];
  return (
    <Bar {...props} $ground={ground}>
      {icon && <Icon name={icon} colour={ink} />}
      <Label size="heading" colour={ink} style={{ flexShrink: 1 }}>
        {props.label}
      </Label>
    </Bar>
  );
}

const Bar = styled(Touchable)<{ $ground: string }>`
  flex-direction: row;
  gap: ${space.sm}px;
  padding: ${space.xs}px ${space.md}px;
  border-radius: ${radii.lg}px;
  background-color: ${({ $ground }) => $ground};
`;
