import type { JSX, ReactNode } from 'react';
import styled from 'styled-components/native';
import { colours, space } from '../../theme';
import { CARD } from '../layout';
import { Spoken } from './Spoken';

export function Section({ title, children }: { title?: string; children: ReactNode }): JSX.Element {
  return (
    <Card style={CARD}>
      {title && <Spoken start text={title} size="heading" colour={colours.primaryDeep} />}
      {children}
    </Card>
  );
}

const Card = styled.View`
  padding: ${space.sm}px ${space.md}px;
`;
