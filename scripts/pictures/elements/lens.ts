// <lens src="parts/body-face" crop="x y size" spot="x y"/>: a small child, and a round close-up of one spot on it.
// `spot` is on the child's own 128 grid. `child` names another picture of the child, such as its back.
import type { Attributes } from '../attributes';
import { add, heading, step, times, type Point } from '../figure/geometry';
import { at } from '../figure/paint';

const CENTRE: Point = [77, 51];
const RADIUS = 48;
const CHILD_CORNER: Point = [-11, 62];
const CHILD_SIZE = 65;
const LIT = '#FFC400';

export function draw({ src, crop = '0 0 128', spot = '64 64', child = 'parts/body-child' }: Attributes): string {
  const [x, y] = spot.split(' ').map(Number);
  const source = add(CHILD_CORNER, times([x, y], CHILD_SIZE / 128));
  const edges = [-90, 90].map((side) => at(step(CENTRE, heading(source, CENTRE) + side, RADIUS * 0.8)));
  const disc = `cx="${CENTRE[0]}" cy="${CENTRE[1]}" r="${RADIUS}"`;
  return `
    <path d="M${at(source)}L${edges.join('L')}Z" fill="${LIT}" fill-opacity=".35"/>
    <part src="${child}" x="${CHILD_CORNER[0]}" y="${CHILD_CORNER[1]}" size="${CHILD_SIZE}"/>
    <circle cx="${source[0]}" cy="${source[1]}" r="3.4" fill="none" stroke="${LIT}" stroke-width="1.4"/>
    <circle ${disc} fill="#FFFFFF"/>
    <clipPath id="lens"><circle ${disc}/></clipPath>
    <g clip-path="url(#lens)">
      <part src="${src}" crop="${crop}" x="${CENTRE[0] - RADIUS}" y="${CENTRE[1] - RADIUS}" size="${2 * RADIUS}"/>
    </g>
    <circle ${disc} fill="none" stroke="${LIT}" stroke-width="3"/>`;
}
