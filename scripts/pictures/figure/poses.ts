import type { Point } from './geometry';

export type View = 'front' | 'side' | 'back';
export type Facing = 'front' | 'turned' | 'profile' | 'back';

/** The near limb (in a front view, the one on the picture's left) and then the far one. */
type Pair<Value> = readonly [Value, Value];

/** Points are measured from the ground under the figure, which faces right in a side view. */
export interface Pose {
  view: View;
  hip: Point;
  /** The middle of each palm. Without them the arms hang. */
  hands?: Pair<Point>;
  /** The ankles. Without them the figure ends at the hem of its shirt. */
  feet?: Pair<Point>;
  knees?: Pair<Point>;
  elbows?: Pair<Point>;
  footAngles?: Pair<number>;
  handAngles?: Pair<number>;
  grip?: string;
  lean?: number;
  tilt?: number;
  head?: Facing;
  /** A child's big head would keep the hips from being the highest point of a prostration. */
  headScale?: number;
  adult?: Partial<Pose>;
}

// prettier-ignore
const STAND: Pose = {
  view: 'front',
  hip: [0, -44],
  feet: [[-7.5, -5], [7.5, -5]],
};
// prettier-ignore
const SIDE: Pose = {
  view: 'side',
  hip: [0, -44],
  feet: [[-3, -5], [4, -5]],
};
// prettier-ignore
const PRAYING: Pose = {
  ...SIDE,
  head: 'profile',
  grip: 'flat',
  feet: [[-1, -5], [2, -5]],
};
// prettier-ignore
const ON_HEELS: Pose = {
  view: 'side',
  hip: [-7, -16],
  knees: [[14, -6], [16, -6]],
  feet: [[-9, -4.5], [-7, -4.5]],
  footAngles: [160, 160],
  hands: [[10, -16], [14, -16]],
  handAngles: [30, 30],
  grip: 'flat',
};

// prettier-ignore
export const POSES: Record<string, Pose> = {
  stand: STAND,
  back: { ...STAND, view: 'back' },
  wave: {
    ...STAND,
    hands: [[-31, -88], [20, -40]],
    tilt: 4,
  },
  cheer: {
    ...STAND,
    hands: [[-32, -98], [32, -98]],
    grip: 'open',
  },
  bust: { view: 'front', hip: [0, 0] },
  'bust-side': { view: 'side', hip: [0, 0] },
  side: SIDE,
  walk: {
    view: 'side',
    hip: [0, -42],
    lean: 3,
    hands: [[-15, -43], [19, -46]],
    feet: [[14, -6.5], [-15, -9]],
    footAngles: [-14, 28],
  },
  run: {
    view: 'side',
    hip: [-3, -43],
    lean: 14,
    tilt: -10,
    hands: [[-19, -51], [29, -66]],
    elbows: [[-13, -66], [17, -57]],
    feet: [[19, -15], [-32, -28]],
    footAngles: [-8, 85],
    grip: 'fist',
  },
  jump: {
    view: 'front',
    hip: [0, -50],
    hands: [[-35, -101], [35, -101]],
    knees: [[-19, -38], [19, -38]],
    feet: [[-15, -21], [15, -21]],
    footAngles: [-25, 25],
    grip: 'open',
  },
  kick: {
    view: 'side',
    hip: [0, -43],
    lean: -10,
    tilt: 14,
    hands: [[-30, -56], [24, -66]],
    feet: [[33, -24], [-4, -5]],
    footAngles: [-35, 0],
  },
  sit: {
    view: 'side',
    hip: [-8, -27],
    hands: [[9, -35], [13, -36]],
    knees: [[13, -26], [16, -27]],
    feet: [[13, -5], [18, -5]],
  },
  'sit-front': {
    view: 'front',
    hip: [0, -32],
    hands: [[-11, -31], [11, -31]],
    knees: [[-9, -24], [9, -24]],
    feet: [[-8, -5], [8, -5]],
  },
  'sit-floor': {
    view: 'front',
    hip: [0, -13],
    hands: [[-20, -16], [20, -16]],
    knees: [[-21, -10], [21, -10]],
    feet: [[7, -6], [-7, -6]],
    footAngles: [-40, 40],
  },
  'sit-legs-out': {
    view: 'side',
    hip: [-14, -8],
    hands: [[4, -17], [9, -19]],
    feet: [[24, -5], [27, -8]],
    footAngles: [-70, -70],
  },
  kneel: ON_HEELS,
  crouch: {
    view: 'side',
    hip: [-11, -17],
    lean: 24,
    tilt: -12,
    hands: [[22, -21], [27, -25]],
    feet: [[-1, -5], [5, -5]],
  },
  crawl: {
    view: 'side',
    hip: [-16, -26],
    lean: 74,
    tilt: -62,
    hands: [[14, -3], [24, -3]],
    handAngles: [5, 5],
    knees: [[-11, -6], [-21, -6]],
    feet: [[-30, -5], [-39, -7]],
    footAngles: [150, 150],
    grip: 'flat',
  },
  lie: {
    view: 'side',
    hip: [12, -10],
    lean: -86,
    tilt: 18,
    hands: [[12, -12], [8, -19]],
    feet: [[50, -5], [50, -8]],
    footAngles: [-75, -75],
  },
  'pray-stand': {
    ...PRAYING,
    tilt: 10,
    hands: [[9, -56], [9, -55]],
    elbows: [[-3, -55], [0, -56]],
  },
  'pray-bow': {
    ...PRAYING,
    hip: [-22, -44],
    lean: 88,
    tilt: -6,
    headScale: 0.88,
    feet: [[-20, -5], [-17, -5]],
    knees: [[-19, -24], [-17, -24]],
    elbows: [[-6, -35], [-4, -35]],
    hands: [[-16, -24], [-14, -24]],
    handAngles: [110, 110],
  },
  'pray-prostrate': {
    ...PRAYING,
    hip: [-16, -33],
    lean: 111,
    tilt: -11,
    headScale: 0.8,
    knees: [[-12, -6], [-10, -6]],
    feet: [[-36, -11], [-33, -11]],
    footAngles: [80, 80],
    elbows: [[-2, -11], [0, -11]],
    hands: [[12, -3], [14, -3]],
    handAngles: [0, 0],
    adult: { lean: 118, tilt: -19 },
  },
  'pray-sit': { ...ON_HEELS, head: 'profile', tilt: 10 },
};
