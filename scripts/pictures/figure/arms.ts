import type { Look } from './cast';
import { choose } from './choose';
import { between, dot, heading, step, turn } from './geometry';
import { at, group, line, oval, SKIN, SKIN_SHADE, trim, tube, type Section } from './paint';
import type { Arm } from './skeleton';

const FOLDED = ['M4 2.5H6.4', 'M4 .85H7', 'M4-.8H7.2'];

/** Each finger as a stroke, from the little finger to the thumb, with the wrist at 0 0 and the hand pointing right. */
const GRIPS: Record<string, string[]> = {
  open: ['M4 2.1L7.4 4.6', 'M4 .9L9.2 2.2', 'M4-.3L9.9-.4', 'M4-1.5L9.1-3', 'M2.4-1.8L4.2-5.4'],
  flat: ['M4 2.3L8 2.4', 'M4 .8H9.2', 'M4-.7H9.7', 'M4-2.2H9', 'M2-2L5-4.3'],
  fist: [...FOLDED, 'M4-2.4H6.8', 'M2-2.4L4.8-3.5'],
  point: [...FOLDED, 'M4-2.3H11.2', 'M2-2.4L4.6-3.7'],
  thumb: [...FOLDED, 'M4-2.4H6.8', 'M2.6-2L3.4-7'],
};

export function drawHand({ wrist, angle, grip, inward }: Arm, girth: number): string {
  const fingers = choose(GRIPS, grip);
  const palm = (colour: string, width: number): string => line('M2.6 0H3.2', colour, width);
  const hand =
    palm(SKIN_SHADE, 6.9) +
    fingers.map((finger) => line(finger, SKIN_SHADE, 2.5) + line(finger, SKIN, 1.7)).join('') +
    palm(SKIN, 6.1) +
    line('M.4 0H2', SKIN, 3.6);
  const thumbSide = dot(turn([0, -1], angle), [inward, -0.8]) >= 0 ? 1 : -1;
  return group(`translate(${at(wrist)}) rotate(${angle}) scale(${girth} ${girth * thumbSide})`, hand);
}

export function drawArm({ shoulder, elbow, wrist }: Arm, { top, sleeve }: Look, girth: number): string {
  const skin: Section[] = [
    [shoulder, 3.6 * girth],
    [elbow, 3.3 * girth],
    [between(elbow, wrist, 1.1), 2.5 * girth],
  ];
  const long = sleeve > 0.5;
  const start = long ? elbow : shoulder;
  const end = long ? between(elbow, wrist, 0.95) : between(shoulder, elbow, sleeve * 2);
  const width = (long ? 3.4 : 4.5) * girth;
  const upper: Section[] = long
    ? [
        [shoulder, 4.7 * girth],
        [elbow, 4.1 * girth],
      ]
    : [[shoulder, 4.7 * girth]];
  const along = heading(start, end);
  const cuff = [-90, 90].map((side) => at(step(step(end, along, -0.7), along + side, width - 0.7)));
  const seamless = oval(shoulder[0], shoulder[1], 4.7 * girth, 4.7 * girth, top);
  return tube(skin, SKIN) + tube([...upper, [end, width]], top) + seamless + line(`M${cuff.join('L')}`, trim(top), 1.8);
}
