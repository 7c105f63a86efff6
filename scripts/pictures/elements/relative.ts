import type { Attributes } from '../attributes';

/** One cast for every family picture, so that a child can follow a person from card to card. */
const CAST: Record<string, [head: string, clothes: string]> = {
  me: ['noto/boy-medium-skin-tone', '#6c63ff'],
  brother: ['noto/child-medium-skin-tone', '#43a047'],
  sister: ['noto/girl-medium-skin-tone', '#f06292'],
  father: ['noto/man-medium-skin-tone-beard', '#1e88e5'],
  mother: ['parts/people-hijab-teal', '#00796b'],
  grandfather: ['noto/old-man-medium-skin-tone', '#8d6e63'],
  grandmother: ['parts/people-grandmother-head', '#ab47bc'],
  'paternal-uncle': ['parts/people-moustache-head', '#e5533d'],
  'paternal-aunt': ['parts/people-hijab-purple', '#6a1b9a'],
  'maternal-uncle': ['parts/people-glasses-head', '#43a047'],
  'maternal-aunt': ['parts/people-hijab-orange', '#e65100'],
  'uncles-son': ['parts/people-cap-head', '#e5533d'],
  'aunts-son': ['parts/people-curly-head', '#ffb300'],
  'uncles-daughter': ['parts/people-ribbon-head', '#26c6da'],
};

/** A round portrait in a family tree, centred on `x` and `y`. The `lit` one is the card's word. */
export function draw({ who = '', x, y, r, lit }: Attributes): string {
  const member = CAST[who];
  if (!member) throw new Error(`"${who}" is not one of the family: ${Object.keys(CAST).join(', ')}`);
  const [head, clothes] = member;
  const [ring, ground] = lit ? ['#ffa000', '#ffe57f'] : ['#b0bec5', '#fff'];
  return `<g transform="translate(${x} ${y}) scale(${Number(r) / 50})">
    <circle r="50" fill="${ring}"/><circle r="46" fill="${ground}"/>
    <path d="M-29 35.7Q-22 24 0 24t29 11.7a46 46 0 0 1-58 0z" fill="${clothes}"/>
    <part src="${head}" x="-36" y="-40" size="72"/>
  </g>`;
}
