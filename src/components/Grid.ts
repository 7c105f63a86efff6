import styled from 'styled-components/native';

export const GRID_GAP = 12;

/** The width of each of `columns` cells across `width`. */
export function cellWidth(width: number, columns: number): number {
  return Math.floor((width - GRID_GAP * (columns - 1)) / columns);
}

export const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  gap: ${GRID_GAP}px;
`;
