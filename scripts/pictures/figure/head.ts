import type { Look } from './cast';
import { drawFace, type Mood } from './face';
import { fill, group, light, line, mirrored, oval, shade, SKIN, SKIN_SHADE } from './paint';
import type { Facing } from './poses';

const SKULL = 'M-18.5-4C-18.5-15-10-20 0-20S18.5-15 18.5-4V1C18.5 12 10 18 0 18S-18.5 12-18.5 1Z';
const NOSE = 'M17 0Q18.6 3 20.8 5Q22 7.6 16.6 8.6Z';
const CROWN = 'C-24-10-19-24 0-24S24-10 18.6 2';

interface Hairline {
  short: string;
  parted: string;
  beard: string;
  ears: number[];
  /** How far the face's opening in a hijab sits from the middle. */
  shift: number;
}

const HAIRLINES: Record<Facing, Hairline> = {
  front: {
    short: `M-18.6 2${CROWN}Q16.4-2 15.6-8.6Q12-8.6 9.6-11.4L9.4-8Q3-8 -1-11.6L0-8Q-8-8-12.6-13Q-16.4-8-18.6 2Z`,
    parted: `M-18.6 2${CROWN}C16-7 6-6 0-14C-6-6-16-7-18.6 2Z`,
    beard:
      'M-18.6 1C-19 14-10 21 0 21S19 14 18.6 1C16 10 12 12 8.4 12C7 7 2 8 0 8.6C-2 8-7 7-8.4 12C-12 12-16 10-18.6 1ZM-6 12Q-6 9.8 0 10Q6 9.8 6 12Q5 16.4 0 16.4T-6 12Z',
    ears: [-19, 19],
    shift: 0,
  },
  turned: {
    short:
      'M-16 10C-26-4-21-24 0-24C17-24 23-13 18.6-2Q17.6-5 17.2-8.6Q14.6-9 13-11.4L12.6-8Q7-8 3.4-11.6L4-8Q-3-8-7-12.6Q-10-7-10.6 2L-14 3Z',
    parted: 'M-16 11C-26-4-21-24 0-24C17-24 23-13 18.6-1C16-8 10-8 5.4-14C1-7-8-7-11 2L-14 4Z',
    beard:
      'M-12 2C-13 15-5 21 3 21S19 14 18.6 2C17 9 15 12 12 12C10.6 7 6 8 4.4 8.6C2.6 8-2 7-3 12C-7 12-10 9-12 2ZM-1 12Q-1 9.8 4.4 10Q9.8 9.8 9.8 12Q9 16.4 4.4 16.4T-1 12Z',
    ears: [-14.4],
    shift: 3.2,
  },
  profile: {
    short: 'M-13 13C-27 0-22-24 0-24C13-24 21-17 18.6-9Q13-7 7-10.6Q3-6 2.4 2L-5 3Q-7 11-13 13Z',
    parted: 'M-13 14C-27 0-22-24 0-24C13-24 21-16 18.6-8L14-11Q9-3 1 2L-4 4Q-6 12-13 14Z',
    beard: 'M-1 1C-3 14 3 21 10 20.6Q17 20 16 13.4Q10 16.6 8.6 11Q3.6 10 2.4 1ZM9 10.6Q12 7.4 17.4 8.8L16.8 10.2Z',
    ears: [-3.4],
    shift: 6,
  },
  back: {
    short: `M-18.6 2${CROWN}Q16 14 0 15T-18.6 2Z`,
    parted: `M-18.6 2${CROWN}Q16 17 0 17T-18.6 2Z`,
    beard: '',
    ears: [-19, 19],
    shift: 0,
  },
};

const ear = (x: number): string => oval(x, 4, 3.6, 4.2, SKIN) + oval(x + Math.sign(x) * 0.3, 4, 1.7, 2.3, SKIN_SHADE);

function pigtails(facing: Facing, { hair, top }: Look): string {
  const tail = fill('M-16 2C-27-1-31 10-28 22C-20 20-15 13-16 2Z', hair) + oval(-20.6, 1.6, 3, 3.4, light(top, 0.15));
  return facing === 'profile' ? tail : mirrored(tail);
}

function cap(colour: string): string {
  const dome = 'M-20.4-11C-19-22-10-25.6 0-25.6S19-22 20.4-11Q0-15.6-20.4-11Z';
  const stitches = `<path d="M-17-15.4Q0-19.6 17-15.4" fill="none" stroke="#D9B45B" stroke-width="1.3" stroke-dasharray="1.6 1.4"/>`;
  return line(dome, shade(colour), 1.2) + fill(dome, colour) + stitches;
}

function veiled(colour: string, facing: Facing, face: string): string {
  const hood =
    'M0-23C15-23 21.6-13 21.6-1Q21.6 11 16 17Q20 21 19 24Q10 33 0 33T-19 24Q-20 21-16 17Q-21.6 11-21.6-1C-21.6-13-15-23 0-23Z';
  const cloth =
    line(hood, shade(colour), 0.8) +
    fill(hood, colour) +
    line('M-15 18Q-2 28 14 19M-11 26Q0 31 10 26.6', shade(colour), 1.1);
  const sheen = line('M-16-11Q-13-18-6-19.6', light(colour), 1.8);
  if (facing === 'back') return cloth + sheen;
  const { shift } = HAIRLINES[facing];
  const opening = 'M0-13C9-12 16-6 16 2C16 12 8 18 0 18S-16 12-16 2C-16-6-9-12 0-13Z';
  const frame =
    line(opening, shade(colour), 2.4) +
    fill(opening, SKIN) +
    fill('M-12.6-7.4Q-7-12.4 0-13Q7-12.4 12.6-7.4Q0-11-12.6-7.4Z', light(colour, 0.7));
  const nose = facing === 'profile' ? fill(NOSE, SKIN) : '';
  return cloth + sheen + group(`translate(${shift * 1.2} 0) scale(${1 - shift * 0.04} 1)`, frame) + nose + face;
}

/** Wrinkles, and grey hair at a hijab's edge, without which a grandmother looks like a mother. */
function signsOfAge(facing: Facing, { hair, hijab }: Look): string {
  const { shift } = HAIRLINES[facing];
  const fringe = fill('M-16 1C-17-10-9-16 0-16S17-10 16 1C13-7 5-7 0-12C-5-7-13-7-16 1Z', hair);
  const wrinkles = line('M-7 7.4Q-9.4 10-8.4 13.4M7 7.4Q9.4 10 8.4 13.4M-3.6-7.4Q0-8.4 3.6-7.4', SKIN_SHADE, 0.8);
  return group(`translate(${shift * 1.2} 0) scale(${1 - shift * 0.04} 1)`, wrinkles + (hijab ? fringe : ''));
}

/** A head about its own middle, some 42 wide and as high. */
export function drawHead(mood: Mood, facing: Facing, look: Look): string {
  const age = look.elderly ? signsOfAge(facing, look) : '';
  const face = facing === 'back' ? '' : age + drawFace(mood, facing, look);
  if (look.hijab) return veiled(look.hijab, facing, face);
  const { short, parted, beard, ears } = HAIRLINES[facing];
  const earsBehind = ears.length > 1;
  const tuft = fill('M-3-23Q-2-27.4 3-27Q1.4-25.6 2-24Q5-26 8-24.6L4-21Z', look.hair);
  return [
    look.female ? pigtails(facing, look) : '',
    earsBehind ? ears.map(ear).join('') : '',
    fill(SKULL, SKIN),
    facing === 'profile' ? fill(NOSE, SKIN) : '',
    look.adult && !look.female ? `<path d="${beard}" fill="${look.hair}" fill-rule="evenodd"/>` : '',
    face,
    fill(look.female ? parted : short, look.hair),
    look.female || look.adult || look.cap ? '' : tuft,
    line('M-15-14Q-11-20-4-20.6', light(look.hair, 0.16), 1.8),
    earsBehind ? '' : ears.map(ear).join(''),
    look.cap ? cap(look.cap) : '',
  ].join('');
}
