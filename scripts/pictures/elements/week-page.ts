import type { Attributes } from '../attributes';

const DAYS = 7;
const STEP = 15.5;
const FIRST_X = 110.5;

/** A calendar page whose week runs right to left. The lit `day` (Sunday is 1) points at a panel left free for an emblem. */
export function draw({ day, colour }: Attributes): string {
  const lit = Number(day) - 1;
  const centreOf = (index: number): number => FIRST_X - index * STEP;
  const cells = Array.from({ length: DAYS }, (_, index) =>
    index === lit
      ? `<rect x="${centreOf(index) - 7.5}" y="35" width="15" height="24" rx="4" fill="${colour}"/>`
      : `<rect x="${centreOf(index) - 6}" y="40" width="12" height="14" rx="3" fill="#CFD8DC"/>`,
  );
  return `<rect x="4" y="11" width="120" height="113" rx="12" fill="#fff" stroke="#CFD8DC"/>
    <path d="M3.5 30v-7q0-12.5 12.5-12.5h96q12.5 0 12.5 12.5v7z" fill="${colour}"/>
    <path d="M34 6v12M94 6v12" stroke="#546E7A" stroke-width="6" stroke-linecap="round"/>
    ${cells.join('')}
    <circle cx="${centreOf(lit)}" cy="47" r="3.5" fill="#fff"/>
    <path d="M${centreOf(lit)} 58v9" stroke="${colour}" stroke-width="3"/>
    <rect x="10" y="67" width="108" height="50" rx="7" fill="${colour}" fill-opacity=".12" stroke="${colour}" stroke-width="2"/>`;
}
