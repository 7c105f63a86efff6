import type { JSX } from 'react';
import styled from 'styled-components/native';
import type { Visual } from '../../contracts/visual';
import { colours, space } from '../../theme';
import { VisualView } from '../VisualView';
import { Icon, type IconName } from '../Icon';
import { Label } from '../Label';
import { Touchable, type TouchableProps } from '../Touchable';

interface LineProps extends TouchableProps {
  visual?: Visual;
  note?: string;
  value?: string;
  icon?: IconName;
}

export const LINE_TEXT_SCALE = 1.3;

/** A row of a list. One that leads nowhere says its label on a tap. */
export function Line({ visual, note, value, icon, children, ...props }: LineProps): JSX.Element {
  return (
    <Strip
      speaks={props.onPress ? 'hold' : 'press'}
      aria-label={value ? `${props.label} ${value}` : props.label}
      {...props}
    >
      {visual && <VisualView visual={visual} width={48} />}
      <Label start numberOfLines={2} maxFontSizeMultiplier={LINE_TEXT_SCALE} style={{ flex: 1 }}>
        {props.label}
        {note && (
          <Label
            size="caption"
            colour={colours.inkSoft}
            maxFontSizeMultiplier={LINE_TEXT_SCALE}
          >{` (${note.replaceAll(' ', '\u00A0')})`}</Label>
        )}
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
