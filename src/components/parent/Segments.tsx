import type { JSX } from 'react';
import styled from 'styled-components/native';
import { colours, radii, space } from '../../theme';
import { Label } from '../Label';
import { Row } from '../layout';
import { Touchable } from '../Touchable';
import { VARIANTS } from '../variants';
import { Spoken } from './Spoken';

interface SegmentsProps<Value> {
  title: string;
  options: readonly (readonly [value: Value, label: string])[];
  chosen: Value;
  onChoose: (value: Value) => void;
  /** The options are digits, which have no clip. */
  silent?: boolean;
  testID: string;
}

export function Segments<Value>({
  title,
  options,
  chosen,
  onChoose,
  silent,
  testID,
}: SegmentsProps<Value>): JSX.Element {
  return (
    <Setting>
      <Spoken start text={title} colour={colours.inkSoft} />
      <Row role="radiogroup" aria-label={title}>
        {options.map(([value, label]) => {
          const { ground, ink } = VARIANTS[value === chosen ? 'primary' : 'secondary'];
          return (
            <Segment
              key={label}
              testID={`${testID}-${String(value)}`}
              role="radio"
              aria-checked={value === chosen}
              label={label}
              speaks={silent ? 'never' : 'hold'}
              onPress={() => onChoose(value)}
              style={{ backgroundColor: ground }}
            >
              <Label size="heading" colour={ink}>
                {label}
              </Label>
            </Segment>
          );
        })}
      </Row>
    </Setting>
  );
}

const Setting = styled.View`
  padding-bottom: ${space.sm}px;
`;

const Segment = styled(Touchable)`
  flex: 1;
  border-radius: ${radii.md}px;
`;
