import type { JSX } from 'react';
import styled from 'styled-components/native';
import { colours, radii, space } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Label } from '../Label';
import { Row } from '../layout';

export function Notice({ text, icon, testID }: { text: string; icon: IconName; testID: string }): JSX.Element {
  return (
    <Pill testID={testID} role="alert">
      <Icon name={icon} size={20} colour={colours.surface} />
      <Label size="caption" colour={colours.surface} style={{ flexShrink: 1 }}>
        {text}
      </Label>
    </Pill>
  );
}

const Pill = styled(Row)`
  max-width: 100%;
  padding: 0 ${space.md}px;
  border-radius: ${radii.md}px;
  background-color: ${colours.ink};
`;
