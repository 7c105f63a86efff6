import { heading, step, type Point } from './geometry';

export const SKIN = '#C99669';
export const SKIN_SHADE = '#A8724C';

export const at = ([x, y]: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;
export const fill = (path: string, colour: string): string => `<path d="${path}" fill="${colour}"/>`;
export const group = (transform: string, body: string): string => `<g transform="${transform}">${body}</g>`;
export const mirrored = (body: string): string => body + group('scale(-1 1)', body);

export const line = (path: string, colour: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, colour: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${colour}"/>`;

function mix(colour: string, other: number[], share: number): string {
  const channels = other.map((target, i) => {
    const own = parseInt(colour.slice(1 + 2 * i, 3 + 2 * i), 16);
    return Math.round(own + (target - own) * share);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Shades lean towards blue, so that white cloth stays clean and still shows on a pale card. */
export const shade = (colour: string): string => (colour === SKIN ? SKIN_SHADE : mix(colour, [20, 40, 90], 0.22));
export const light = (colour: string, share = 0.35): string => mix(colour, [255, 255, 255], share);

/** Collars and cuffs are paler than their cloth, except on white. */
export const trim = (colour: string): string =>
  light(colour) === colour.toLowerCase() ? shade(colour) : light(colour, 0.5);

/** A point along a limb, with the limb's half width there. */
export type Section = readonly [centre: Point, radius: number];

/** Round at every section but the last, which is cut square like a cuff. */
function tubeShape(sections: Section[], colour: string): string {
  const pieces = sections.slice(1).map(([end, endRadius], i) => {
    const [start, radius] = sections[i];
    const across = heading(start, end) + 90;
    const corners = [
      step(start, across, radius),
      step(end, across, endRadius),
      step(end, across, -endRadius),
      step(start, across, -radius),
    ];
    return oval(...start, radius, radius, colour) + fill(`M${corners.map(at).join('L')}Z`, colour);
  });
  return pieces.join('');
}

/** A limb with a shaded edge, which keeps it apart from cloth of the same colour behind it. */
export function tube(sections: Section[], colour: string): string {
  const inner = sections.map(([[x, y], radius]): Section => [[x - 0.3, y - 0.3], radius - 0.65]);
  return tubeShape(sections, shade(colour)) + tubeShape(inner, colour);
}
