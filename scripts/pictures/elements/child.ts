// The posable figure. docs/drawing.md lists its attributes.
import type { Attributes } from '../attributes';
import { drawArm, drawHand } from '../figure/arms';
import { lookOf } from '../figure/cast';
import { choose } from '../figure/choose';
import { drawHead } from '../figure/head';
import { drawLegs } from '../figure/legs';
import { at, group } from '../figure/paint';
import { skeletonOf, type PointReader } from '../figure/skeleton';
import { drawTorso } from '../figure/torso';

/** An adult shares the child's skeleton, enlarged, under a head that is not. */
const ADULT_SIZE = 1.45;

export function draw(attributes: Attributes): string {
  const look = lookOf(attributes);
  const [x, y] = [Number(attributes.x ?? 64), Number(attributes.y ?? 125)];
  const scale = Number(attributes.scale ?? (look.adult ? 0.78 : 0.98)) * (look.adult ? ADULT_SIZE : 1);
  const across = attributes.flip === 'true' ? -scale : scale;

  const point: PointReader = (name) => {
    const numbers = attributes[name]?.trim().split(/\s+/).map(Number);
    if (!numbers) return undefined;
    if (numbers.length !== 2 || numbers.some(Number.isNaN)) throw new Error(`<child>: ${name} must be "x y"`);
    return [(numbers[0] - x) / across, (numbers[1] - y) / scale];
  };

  const skeleton = skeletonOf(attributes, look, point);
  const { neck, headAngle, headScale, facing, girth, view } = skeleton;
  const hands = skeleton.arms.map((arm) => drawHand(arm, girth));
  const [near, far] = skeleton.arms.map((arm, i) => drawArm(arm, look, girth) + hands[i]);
  const head = group(
    `translate(${at(neck)}) rotate(${headAngle}) scale(${headScale}) translate(0 -18.5)`,
    drawHead(attributes, facing, look),
  );
  const body = drawLegs(skeleton, look) + drawTorso(skeleton, look) + head;
  const layers = {
    all: view === 'side' ? far + body + near : body + far + near,
    body,
    head,
    arms: view === 'side' ? hands[1] + near : far + near,
    hands: hands[1] + hands[0],
  };
  return group(`translate(${x} ${y}) scale(${across} ${scale})`, choose(layers, attributes.only ?? 'all'));
}
