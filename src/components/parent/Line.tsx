import type { JSX } from 'react';
import styled from 'styled-components/native';
import { colours, space } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Label } from '../Label';
import { Picture } from '../Picture';
import { Touchable, type TouchableProps } from '../Touchable';

interface LineProps extends TouchableProps {
  image?: string;
  value?: string;
  icon?: IconName;
}

/** A row of a list. One that leads nowhere says its label on a tap. */
export function Line({ image, value, icon, children, ...props }: LineProps): JSX.Element {
  return (
    <Strip
      speaks={props.onPress ? 'hold' : 'press'}
      aria-label={value ? `${props.label} ${value}` : props.label}
      {...props}
    >
      {image && <Picture image={image} size={44} />}
      <Label start style={{ flex: 1 }}>
        {props.label}
      </Label>
      {value && (
        <Label size="heading" colour={colours.primaryDeep}>
          {value}
        </Label>
      )}
      {children}
      {icon && <Icon name={icon} size={22} colour={colours.inkSoft} />}
    </Strip>
  );
}

const Strip = styled(Touchable)`
  flex-direction: row;
  gap: ${space.sm}px;
`;
