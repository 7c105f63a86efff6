import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { colours, radii, softShadow, space } from '../theme';

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.sm}px;
`;

export const Column = styled.View`
  align-self: stretch;
  gap: ${space.sm}px;
`;

/** Takes the room that is left, and centres what it holds. */
export const Centre = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
`;

/** Not a styled view, since styled-components rewrites `box-shadow` into properties that only iOS draws. */
export const { CARD } = StyleSheet.create({
  CARD: { backgroundColor: colours.surface, borderRadius: radii.lg, boxShadow: softShadow },
});
