import type { Attributes } from '../attributes';

const MONTHS = 12;
const STARS_IN_ROW = 6;
const STAR = 'M0-5 1.5-1.8 5-1.4 2.4 1 3.1 4.5 0 2.8-3.1 4.5-2.4 1-5-1.4-1.5-1.8Z';

/**
 * The night behind a Hijri month: its new moon, as many stars as its number, and its place in a row of twelve that
 * runs leftwards. The months drift through the seasons, so nothing here shows one. The ground is at y 104.
 */
export function draw({ month, sky }: Attributes): string {
  const number = Number(month);
  const stars = Array.from({ length: number }, (_, i) => {
    const [x, y] = [113 - 13 * (i % STARS_IN_ROW), 13 + 13 * Math.floor(i / STARS_IN_ROW)];
    return `<path d="${STAR}" transform="translate(${x} ${y})" fill="#FFF59D"/>`;
  });
  const row = Array.from({ length: MONTHS }, (_, i) => {
    const paint = i + 1 === number ? 'r="5" fill="#F4511E"' : `r="2.8" fill="${i < number ? sky : '#FFFFFF'}"`;
    return `<circle cx="${113.5 - 9 * i}" cy="116" ${paint}/>`;
  });
  return `<rect x="2" y="2" width="124" height="116" rx="14" fill="${sky}"/>
    <path d="M2 98Q64 90 126 98V112a14 14 0 0 1-14 14H16A14 14 0 0 1 2 112Z" fill="#EBCB94"/>
    <part src="shapes/crescent" x="7" y="6" size="28" flip="true"/>${stars.join('')}${row.join('')}`;
}
