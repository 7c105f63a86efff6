import type { Look } from './cast';
import { choose } from './choose';
import { fill, group, line, mirrored, oval, SKIN, SKIN_SHADE } from './paint';
import type { Facing } from './poses';

const INK = '#35231E';
const LIP = '#6B2F26';
const TONGUE = '#F0736F';
const BLUSH = '#DE8A6B';
const TEAR = '#4FC3F7';

const pupil = (x: number, y: number, size: number): string =>
  oval(x, y, 2.4 * size, 2.9 * size, INK) + oval(x - 0.7 * size, y - 1.1 * size, 0.85 * size, 0.85 * size, '#fff');

// Eyes and brows are those on the picture's right, drawn about the eye's centre.
const EYES = {
  open: pupil(0, 0, 1),
  wide: oval(0, -0.2, 3.6, 4, '#fff') + pupil(0, 0, 0.8),
  down: pupil(0, 1.4, 0.88),
  up: oval(0, 0, 3.1, 3.5, '#fff') + pupil(0, -1.1, 0.82),
  half:
    pupil(0, 0.4, 1) +
    fill('M-3-3h6v3.3h-6z', SKIN) +
    line('M-3 .1L3 .7', INK, 1) +
    line('M-2 4.4Q0 5.2 2 4.4', SKIN_SHADE, 0.6),
  closed: line('M-3 .3Q0 3.2 3 .3', INK, 1.3),
  happy: line('M-3 1.2Q0-3 3 1.2', INK, 1.4),
  shut: line('M2.8-1.8L-2.4 .5L2.8 2', INK, 1.4),
};

const BROWS = {
  calm: 'M-2.6-5.4Q.2-7 3-5.2',
  raised: 'M-2.6-6.6Q.2-8.6 3-6.4',
  worried: 'M-3-6.8Q0-5 3.4-4.6',
  cross: 'M-3.4-3.4L3.2-6.2',
};

const MOUTHS = {
  smile: fill('M-4.6-1Q0 .7 4.6-1Q5.3-.9 4.8-.1Q0 5 -4.8-.1Q-5.3-.9-4.6-1Z', LIP),
  grin:
    fill('M-5-1.5Q0-.5 5-1.5Q6-1.5 5.7-.3C4.6 6.2-4.6 6.2-5.7-.3Q-6-1.5-5-1.5Z', LIP) +
    fill('M-4.4-.9Q0 0 4.4-.9L4 .7Q0 1.6-4 .7Z', '#fff') +
    fill('M-2.8 3.5Q0 1.4 2.8 3.5Q0 5.2-2.8 3.5Z', TONGUE),
  calm: line('M-3 .2Q0 2 3 .2', LIP, 1.2),
  flat: line('M-2.8 1H2.8', LIP, 1.2),
  frown: line('M-3.6 2.2Q0-1.2 3.6 2.2', LIP, 1.3),
  wail:
    fill('M-5.2 3.2C-5-3 5-3 5.2 3.2Q5.2 4.6 3.6 4.3Q0 3.6-3.6 4.3Q-5.2 4.6-5.2 3.2Z', LIP) +
    fill('M-2.8 3.9Q0 .8 2.8 3.9Q0 3.5-2.8 3.9Z', TONGUE),
  open: oval(0, 1.4, 3.8, 3.5, LIP) + oval(0, 3.3, 2.3, 1.4, TONGUE),
  wide: oval(0, 1.5, 4.4, 4.4, LIP) + oval(0, 4, 2.7, 1.7, TONGUE) + fill('M-2.7-1.6Q0-3.2 2.7-1.6V-.9H-2.7Z', '#fff'),
  round: oval(0, 1.2, 2, 2.3, LIP),
  teeth: line('M-3.4 1.2H3.4', LIP, 4.6) + line('M-3.4 1.2H3.4', '#fff', 3.2) + line('M-4.6 1.2H4.6', '#CFD8DC', 0.4),
  tongue: line('M0 1.4V3.4', TONGUE, 4.4) + line('M0 1V3.4', '#D9534F', 0.5) + line('M-4.4-.8Q0 2 4.4-.8', LIP, 1.5),
};

interface Expression {
  eyes: keyof typeof EYES;
  brows: keyof typeof BROWS;
  mouth: keyof typeof MOUTHS;
  /** Drawn with each eye. */
  extra?: string;
}

const TEARS =
  fill('M-.6 2.6Q2 3.2 3.4 2C5 6 6.4 9 5.6 11.4C4.8 14 .6 13.6 .4 10.8Q.6 6-.6 2.6Z', TEAR) +
  line('M2.4 6L3 10', '#D6F3FF', 0.8);

const EXPRESSIONS: Record<string, Expression> = {
  smile: { eyes: 'open', brows: 'calm', mouth: 'smile' },
  happy: { eyes: 'open', brows: 'raised', mouth: 'grin' },
  laugh: { eyes: 'happy', brows: 'raised', mouth: 'grin' },
  calm: { eyes: 'down', brows: 'calm', mouth: 'calm' },
  neutral: { eyes: 'open', brows: 'calm', mouth: 'flat' },
  sad: { eyes: 'open', brows: 'worried', mouth: 'frown' },
  cry: { eyes: 'closed', brows: 'worried', mouth: 'wail', extra: TEARS },
  angry: { eyes: 'open', brows: 'cross', mouth: 'frown', extra: oval(4, 6.6, 3.6, 2.6, '#E2674F') },
  surprised: { eyes: 'wide', brows: 'raised', mouth: 'open' },
  scared: { eyes: 'wide', brows: 'worried', mouth: 'teeth' },
  tired: { eyes: 'half', brows: 'worried', mouth: 'flat' },
  asleep: { eyes: 'closed', brows: 'calm', mouth: 'calm' },
  open: { eyes: 'open', brows: 'raised', mouth: 'open' },
  yawn: { eyes: 'closed', brows: 'raised', mouth: 'wide' },
  shout: { eyes: 'shut', brows: 'cross', mouth: 'wide' },
  blow: { eyes: 'open', brows: 'raised', mouth: 'round' },
  effort: { eyes: 'open', brows: 'cross', mouth: 'teeth' },
  think: { eyes: 'up', brows: 'raised', mouth: 'flat' },
};

export interface Mood {
  face?: string;
  eyes?: string;
  brows?: string;
  mouth?: string;
}

/** The features of a face, about the middle of the head. */
export function drawFace(mood: Mood, facing: Facing, look: Look): string {
  const expression = choose(EXPRESSIONS, mood.face ?? 'smile');
  const eyes = mood.eyes ?? expression.eyes;
  const lashes = look.female && eyes === 'open' ? line('M1.6-1.6L3.5-2.6', INK, 0.9) : '';
  const lens = look.glasses
    ? `<circle r="5" fill="none" stroke="#37474F" stroke-width=".9"/>${line('M-5-.6H-7.6M5-.6H9', '#37474F', 0.9)}`
    : '';
  const brow = line(choose(BROWS, mood.brows ?? expression.brows), look.hair, 1.3);
  const eye = oval(4.2, 6.6, 3, 2, BLUSH) + choose(EYES, eyes) + lashes + brow + (expression.extra ?? '') + lens;
  const mouth = choose(MOUTHS, mood.mouth ?? expression.mouth);
  if (facing === 'profile') {
    return group('translate(11 1.5) scale(-.9 1)', eye) + group('translate(12.8 11) rotate(6) scale(.6 .85)', mouth);
  }
  const nose = fill('M-2 6Q0 5.2 2 6Q2 8 0 8Q-2 8-2 6Z', SKIN_SHADE);
  const features = mirrored(group('translate(7.6 1.5)', eye)) + nose + group('translate(0 11.2)', mouth);
  return facing === 'turned' ? group('translate(4.4 0) scale(.88 1)', features) : features;
}
