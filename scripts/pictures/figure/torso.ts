import type { Look } from './cast';
import { at, fill, group, line, oval, shade, SKIN_SHADE, trim } from './paint';
import { TORSO, type Skeleton } from './skeleton';

/** The shirt and neck. Under a skirt the shirt has no hem, so that the two read as one garment. */
export function drawTorso({ hip, lean, view, girth, legs }: Skeleton, { top, hem }: Look): string {
  const sideways = view === 'side';
  const half = (sideways ? 10.2 : 13) * girth;
  const skirted = hem !== undefined && legs.length > 0;
  const sides = `M${-half} 0V-25Q${-half}-30.4 -3-${TORSO - 1}H3Q${half}-30.4 ${half}-25V0`;
  const body = `${sides}Q0 ${legs.length ? 3.6 : 0} ${-half} 0Z`;
  const collar = sideways ? 1.4 : 0;
  const neckline = `M${collar - 4.6}-32Q${collar} ${view === 'back' ? -29.6 : -24.6} ${collar + 4.6}-32`;
  const buttons = [-24, -20, -16].map((y) => oval(sideways ? half - 2.6 : 0, y, 0.75, 0.75, trim(top)));
  return group(
    `translate(${at(hip)}) rotate(${lean})`,
    [
      line(skirted ? sides : body, shade(top), 0.8),
      fill(body, top),
      fill(`M${half} 0V-23Q${half - 4.4}-10 ${half - (skirted ? 0.4 : 3)} .4Z`, shade(top)),
      line(`M${collar}-32V-36`, SKIN_SHADE, 8.4 * girth),
      fill(`${neckline}Z`, SKIN_SHADE),
      line(neckline, trim(top), 1.8),
      hem !== undefined && view !== 'back' ? buttons.join('') : '',
    ].join(''),
  );
}
