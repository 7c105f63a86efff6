import type { Attributes } from '../attributes';

const MONTHS = 12;
const DEGREES = 360 / MONTHS;
const WEDGE = 'M-7.3-32.2-12.2-51.6Q0-54.4 12.2-51.6L7.3-32.2Q0-33.8-7.3-32.2z';
const LIT_WEDGE = 'M-7.8-31-15-58Q0-62 15-58L7.8-31z';

/** Twelve months that start at the top and turn leftwards, as Arabic reads. Those before the lit `month` are filled. */
export function draw({ month }: Attributes): string {
  const lit = Number(month) - 1;
  const turned = (index: number, shape: string): string =>
    `<g transform="rotate(${-DEGREES * (index + 0.5)})">${shape}</g>`;
  const wedges = Array.from({ length: MONTHS }, (_, index) =>
    turned(index, `<path d="${WEDGE}" fill="${index < lit ? '#3F6FD8' : '#CFD8DC'}"/>`),
  );
  const marker = `<path d="${LIT_WEDGE}" fill="#FFC107" stroke="#F57C00" stroke-width="2" stroke-linejoin="round"/>
    <circle cy="-47" r="5" fill="#fff"/>`;
  return `<g transform="translate(64 64)">
    <circle r="56" fill="#fff"/>${wedges.join('')}${turned(lit, marker)}
  </g>`;
}
