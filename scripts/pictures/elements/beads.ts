import type { Attributes } from '../attributes';

const COLOURS = ['#F44336', '#FF9800', '#43A047', '#039BE5', '#7E57C2'];

function rods(rows: number, left: number, top: number, gap: number, colourOf: (row: number) => string): string {
  return Array.from({ length: rows * 10 }, (_, bead) => {
    const row = Math.floor(bead / 10);
    return `<circle cx="${left + ((bead % 10) + 0.5) * gap}" cy="${top + (row + 0.5) * gap * 1.08}" r="${gap * 0.47}" fill="${colourOf(row)}"/>`;
  }).join('');
}

/** `count` beads in rows of ten; a thousand is ten squares of a hundred. */
export function draw({ count }: Attributes): string {
  const rows = Number(count) / 10;
  if (rows <= 10) return rods(rows, 7, 64 - rows * 6.15, 11.4, (row) => COLOURS[row % 5]);
  return Array.from({ length: rows / 10 }, (_, square) => {
    const [left, top] = square < 4 ? [2 + square * 32, 15] : [18 + ((square - 4) % 3) * 32, square < 7 ? 49 : 83];
    return rods(10, left, top, 2.8, () => COLOURS[square % 5]);
  }).join('');
}
