import type { Attributes } from '../attributes';
import { between, heading, step, type Point } from '../figure/geometry';
import { at } from '../figure/paint';

const PAINT = 'fill="#FFFFFF" stroke="#90CAF9" stroke-width="1.6" stroke-linejoin="round"';
/** Half the angle that a speech bubble's tail takes out of its rim. */
const TAIL = 16;

const disc = ([x, y]: Point, radius: number): string => `<circle cx="${x}" cy="${y}" r="${radius}" ${PAINT}/>`;

/** A round speech bubble centred on `x` and `y`, whose tail ends at `from`. A `thought` trails small discs instead. */
export function draw({ x, y, r, from = '', thought }: Attributes): string {
  const centre: Point = [Number(x), Number(y)];
  const radius = Number(r);
  const [fromX, fromY] = from.split(' ').map(Number);
  if (![...centre, radius, fromX, fromY].every(Number.isFinite)) throw new Error('<bubble> needs x, y, r and from');
  const speaker: Point = [fromX, fromY];
  const rim = (turn: number): Point => step(centre, heading(centre, speaker) + turn, radius);
  if (thought) return disc(speaker, 2) + disc(between(speaker, rim(0), 0.55), 3.2) + disc(centre, radius);
  return `<path d="M${at(speaker)}L${at(rim(TAIL))}A${radius} ${radius} 0 1 1 ${at(rim(-TAIL))}Z" ${PAINT}/>`;
}
