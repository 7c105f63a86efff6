import { afterLanding, afterLift, afterMove, type Finger } from '../../../src/components/board/fingers';

/** Plays touches such as `a:0.2` (finger a lands at, or moves to, x = 0.2) and `a` (it lifts). Gives each stroke's xs. */
function strokesOf(script: string): number[][] {
  const [strokes, down] = [[] as number[][], new Set<number>()];
  let fingers: Finger[] = [];
  for (const [name, x] of script.split(' ').map((touch) => touch.split(':'))) {
    const id = name.charCodeAt(0);
    if (x) {
      fingers = (down.has(id) ? afterMove : afterLanding)(fingers, id, { x: Number(x), y: 0 });
      down.add(id);
    } else {
      const lifted = afterLift(fingers, id);
      fingers = lifted.fingers;
      down.delete(id);
      if (lifted.stroke) strokes.push(lifted.stroke.map((point) => point.x));
    }
  }
  return strokes;
}

test.each([
  ['a lone tap is a dot', 'a:0.5 a', [[0.5]]],
  ['a thumb that rests through a line and a dot leaves no ink', 't:0.9 a:0.1 a:0.4 a a:0.5 a t', [[0.1, 0.4], [0.5]]],
  ['nor does one that rests through a dot alone', 't:0.9 a:0.5 a t', [[0.5]]],
  ['nor one that slid as it landed', 't:0.9 t:0.8 a:0.1 a:0.4 a t', [[0.1, 0.4]]],
  ['nor one that comes and goes in mid-line', 'a:0.1 a:0.3 t:0.9 t a:0.6 a', [[0.1, 0.3, 0.6]]],
  ['a finger that waited through a dot can still draw', 'a:0.1 t:0.9 t a:0.4 a', [[0.9], [0.1, 0.4]]],
])('%s', (_, script, strokes) => expect(strokesOf(script)).toEqual(strokes));
