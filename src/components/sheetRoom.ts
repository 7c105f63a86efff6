import type { Room } from '../contracts/activity';

/** The room inside a sheet's margins, which are narrower where it is short. */
export function insideSheet({ width, height }: Room): Room {
  const margins = height < 440 ? 12 : 24;
  return { width: width - margins, height: height - margins };
}
