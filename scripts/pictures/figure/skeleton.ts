import type { Attributes } from '../attributes';
import type { Look } from './cast';
import { choose } from './choose';
import { add, distance, heading, joint, step, turn, type Point } from './geometry';
import { POSES, type Facing, type Pose, type View } from './poses';

export interface Arm {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
  angle: number;
  grip: string;
  /** 1 if the body's middle, or its front in a side view, lies to the right of this arm; otherwise -1. */
  inward: number;
}

export interface Leg {
  hip: Point;
  knee: Point;
  ankle: Point;
  angle: number;
  inward: number;
}

export interface Skeleton {
  view: View;
  facing: Facing;
  hip: Point;
  lean: number;
  neck: Point;
  headAngle: number;
  headScale: number;
  /** The thickness of body and limbs, where a child's is 1. */
  girth: number;
  arms: Arm[];
  legs: Leg[];
}

/** Reads an attribute that holds a point of the picture, in the figure's own measure. */
export type PointReader = (name: string) => Point | undefined;

export const TORSO = 33;
const SHOULDER_HEIGHT = 25.6;
const ARM = [15.5, 16.5] as const;
const LEG = [20, 19] as const;
const PALM = 3.4;
const FACINGS: Record<string, Facing> = { front: 'front', turned: 'turned', profile: 'profile', back: 'back' };

interface Frame {
  pose: Pose;
  attributes: Attributes;
  point: PointReader;
  onBody: (offset: Point) => Point;
  girth: number;
  flipped: boolean;
}

function armOf({ pose, attributes, point, onBody, girth, flipped }: Frame, side: string, i: number): Arm {
  const sideways = pose.view === 'side';
  const outward = i ? 1 : -1;
  const shoulder = onBody([outward * (sideways ? 1.5 : 10.8) * girth, -SHOULDER_HEIGHT]);
  const target = point(`${side}Hand`);
  const palm = target ?? pose.hands?.[i] ?? add(shoulder, [outward * (sideways ? 3 : 9.5), 30.2]);
  // Seen from the front, a hand near the body is also held towards us, which shortens the arm.
  const depth = sideways ? 1 : Math.min(1, 0.42 + distance(shoulder, palm) / 50);
  const elbow =
    point(`${side}Elbow`) ??
    (target ? undefined : pose.elbows?.[i]) ??
    joint(shoulder, palm, [ARM[0] * depth, ARM[1] * depth], [sideways ? -0.5 : outward * 0.6, 1]);
  const asked = attributes[`${side}Angle`];
  const natural = (target ? undefined : pose.handAngles?.[i]) ?? heading(elbow, palm);
  const angle = asked === undefined ? natural : flipped ? 180 - Number(asked) : Number(asked);
  const raised = palm[1] < shoulder[1];
  const grip = attributes[`${side}Grip`] ?? attributes.grip ?? pose.grip ?? (raised ? 'open' : 'flat');
  return { shoulder, elbow, wrist: step(palm, angle, -PALM), angle, grip, inward: sideways ? 1 : -outward };
}

function legsOf({ pose, attributes, point, onBody, girth, flipped }: Frame, sides: string[]): Leg[] {
  return (pose.feet ?? []).map((usual, i) => {
    const sideways = pose.view === 'side';
    const outward = i ? 1 : -1;
    const hip = onBody([outward * (sideways ? 1 : 6) * girth, 0]);
    const target = point(`${sides[i]}Foot`);
    const ankle = target ?? usual;
    const forward: Point = sideways ? turn([1, 0], heading(hip, ankle) - 90) : [outward, 0];
    const knee = point(`${sides[i]}Knee`) ?? (target ? undefined : pose.knees?.[i]) ?? joint(hip, ankle, LEG, forward);
    const asked = attributes[`${sides[i]}FootAngle`];
    const angle = asked === undefined ? (pose.footAngles?.[i] ?? 0) : Number(asked) * (flipped ? -1 : 1);
    return { hip, knee, ankle, angle, inward: -outward };
  });
}

export function skeletonOf(attributes: Attributes, look: Look, point: PointReader): Skeleton {
  const named = choose(POSES, attributes.pose ?? 'stand');
  const pose = { ...named, ...(look.adult && named.adult) };
  const flipped = attributes.flip === 'true';
  const hip = point('hip') ?? pose.hip;
  const lean = Number(attributes.lean ?? pose.lean ?? 0);
  const girth = look.adult ? 0.88 : 1;
  const onBody = (offset: Point): Point => add(hip, turn(offset, lean));
  const frame = { pose, attributes, point, onBody, girth, flipped };
  // A mirror, or a view from behind, swaps the sides: the right hand must stay the right hand.
  const sides = flipped === (pose.view === 'back') ? ['right', 'left'] : ['left', 'right'];
  return {
    view: pose.view,
    facing: choose(FACINGS, attributes.head ?? pose.head ?? (pose.view === 'side' ? 'turned' : pose.view)),
    hip,
    lean,
    neck: onBody([0, -TORSO]),
    headAngle: lean + Number(attributes.tilt ?? pose.tilt ?? 0),
    headScale: look.adult ? 0.66 : (pose.headScale ?? 1),
    girth,
    arms: sides.map((side, i) => armOf(frame, side, i)),
    legs: legsOf(frame, sides),
  };
}
