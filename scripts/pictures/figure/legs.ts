import type { Look } from './cast';
import { between, heading, step } from './geometry';
import { at, fill, group, line, oval, shade, SKIN, SKIN_SHADE, tube, type Section } from './paint';
import type { Leg, Skeleton } from './skeleton';

const SOLE = '#F5F7FA';

function sideFoot(shoes?: string): string {
  if (!shoes) {
    const foot = 'M-2.8-2H2.6Q3.4 1 8.6 2.2Q10.6 2.8 10.2 4Q10 4.8 8.6 4.8H-1.6Q-4.4 4.6-3.4 1.4Z';
    return line(foot, SKIN_SHADE, 0.7) + fill(foot, SKIN) + line('M8 3.4L8.4 4.6M6.4 3.5L6.8 4.6', SKIN_SHADE, 0.4);
  }
  const upper = fill('M-4-1.4Q0 0 3.4-2Q5.6-.4 8.4 .2Q11.6 1 11.4 4H-4.6Z', shoes);
  return (
    upper +
    line('M-4 4.1H10.8', shade(SOLE), 2) +
    line('M-4 3.8H10.8', SOLE, 1.3) +
    line('M4.2-.6L3.4 .8M6.4 .2L5.6 1.5', SOLE, 0.7)
  );
}

/** The foot on the picture's right, turned a little outwards. */
function frontFoot(shoes?: string): string {
  if (!shoes) {
    const foot = 'M-2.8-2H2.8Q3.4 .6 6 2.4Q7 4.4 4.6 4.4H-2Q-4 4-3.2 1Z';
    const toes = [-1.9, 0.4, 2.2, 3.9, 5.4].map((x, i) => {
      const size = i ? 0.95 : 1.35;
      return oval(x, 3.7, size + 0.25, 1.45, SKIN_SHADE) + oval(x, 3.4, size - 0.1, 1.4, SKIN);
    });
    return line(foot, SKIN_SHADE, 0.7) + fill(foot, SKIN) + toes.join('');
  }
  const upper = fill('M-4.2-1.6H3.6Q8.4 0 8.2 4H-4.8Z', shoes);
  return (
    upper +
    line('M-4.2 4.1H7.6', shade(SOLE), 2) +
    line('M-4.2 3.8H7.6', SOLE, 1.3) +
    line('M-.6 .2H2.8M0 1.6H3.6', SOLE, 0.7)
  );
}

function drawLeg({ hip, knee, ankle, angle, inward }: Leg, { view, girth }: Skeleton, look: Look): string {
  const sideways = view === 'side';
  // A foot that points backwards lies on its instep, so it is thinner.
  const height = Math.abs(angle) > 120 ? 0.8 : 1;
  const transform = `translate(${at(ankle)}) rotate(${angle}) scale(${sideways ? girth : -inward * girth} ${height})`;
  const cloth: Section[] = [
    [hip, 6.6 * girth],
    [knee, 5.3 * girth],
    [between(knee, ankle, 0.92), 4.3 * girth],
  ];
  return (
    tube(
      [
        [knee, 3.4 * girth],
        [ankle, 2.9 * girth],
      ],
      SKIN,
    ) +
    group(transform, (sideways ? sideFoot : frontFoot)(look.shoes)) +
    tube(cloth, look.bottom)
  );
}

function skirt({ legs, girth, hip, view }: Skeleton, colour: string, hem: number): string {
  const panels = legs.map((leg): Section[] => {
    const waist: Section = [leg.hip, (view === 'side' ? 9.4 : 7.2) * girth];
    if (!hem) return [waist, [between(leg.hip, leg.knee, 1.05), 11 * girth]];
    return [waist, [leg.knee, 7.2 * girth], [between(leg.knee, leg.ankle, hem), 7.4 * girth]];
  });
  const [near, far] = panels.map((sections) => sections.map(([centre]) => centre));
  const corners = panels.flatMap((sections) => {
    const [[above], [end, radius]] = sections.slice(-2);
    return [-90, 90].map((side) => step(end, heading(above, end) + side, radius - 0.8));
  });
  const edge = corners.sort((a, b) => a[0] - b[0]).map(at);
  const web = fill(`M${[hip, ...near, ...far.reverse()].map(at).join('L')}Z`, colour);
  const hemline = fill(`M${edge.join('L')}Z`, colour);
  const [front, behind] = panels.map((sections) => tube(sections, colour));
  return hemline + behind + (view === 'side' ? web + front : front + web);
}

export function drawLegs(skeleton: Skeleton, look: Look): string {
  const legs = skeleton.legs.map((leg) => drawLeg(leg, skeleton, look)).reverse();
  return legs.join('') + (legs.length && look.hem !== undefined ? skirt(skeleton, look.top, look.hem) : '');
}
