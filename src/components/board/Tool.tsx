import type { JSX } from 'react';
import styled from 'styled-components/native';
import { colours, radii, space } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Label } from '../Label';
import { Touchable, type TouchableProps } from '../Touchable';

interface ToolProps extends TouchableProps {
  icon: IconName;
  /** Outlines the tool that is in use. */
  active?: boolean;
}

export function Tool({ icon, active, ...props }: ToolProps): JSX.Element {
  return (
    <Key speaks="press" {...props} style={{ borderColor: active ? colours.primaryDeep : colours.primaryPale }}>
      <Icon name={icon} size={26} />
      <Label size="caption" colour={colours.primaryDeep} maxFontSizeMultiplier={1.2}>
        {props.label}
      </Label>
    </Key>
  );
}

const Key = styled(Touchable)`
  flex: 1;
  padding-top: ${space.xs}px;
  border-width: 2px;
  border-radius: ${radii.lg}px;
  background-color: ${colours.primaryPale};
`;
