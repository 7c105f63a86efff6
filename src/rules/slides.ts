import { widthInEms } from '../arabic/width';
import type { Face } from '../contracts/face';
import type { Slide } from '../contracts/lesson';

interface Room {
  width: number;
  height: number;
  gap: number;
  /** The least side of a touch target. */
  touch: number;
}

export interface ExampleLayout {
  columns: number;
  width: number;
  height: number;
}

const LARGEST_CELL = 300;
/** How tall a cell is, in ems of its text: a word alone, and a word under its picture. */
const [TEXT_EMS, PICTURED_EMS] = [2, 5.5];
const MARGIN_EMS = 0.5;
/** Past this text size, fewer rows matter more than larger letters. */
const LARGE_ENOUGH = 56;
/** What a grid's merit is multiplied by when its last row is short. */
const RAGGED = 0.8;

/** The slide's text, then each example. */
export function clipsOfSlide({ textAr, examples = [] }: Slide): string[] {
  return [textAr, ...examples.flatMap(({ sayAr }) => sayAr ?? [])];
}

/** An update may have shortened the lesson since the slide was saved. */
export function resumeSlide(lastSlide: number | undefined, slides: number): number {
  return Math.min(lastSlide ?? 0, slides - 1);
}

/** The grid of equal cells in which the examples are drawn largest. */
export function layOutExamples(examples: readonly Face[], { width, height, gap, touch }: Room): ExampleLayout {
  const ems = Math.max(...examples.map(({ label = '' }) => widthInEms(label))) + MARGIN_EMS;
  const tallEms = examples.some(({ image }) => image) ? PICTURED_EMS : TEXT_EMS;
  const grids = examples.map((_, index): ExampleLayout => {
    const columns = index + 1;
    const rows = Math.ceil(examples.length / columns);
    const across = Math.floor((width - gap * index) / columns);
    const down = Math.min((height - gap * (rows - 1)) / rows, across * 1.4, LARGEST_CELL);
    return { columns, width: Math.min(across, 2 * LARGEST_CELL), height: Math.max(touch, Math.floor(down)) };
  });
  const fits = (grid: ExampleLayout): boolean =>
    Math.ceil(examples.length / grid.columns) * (grid.height + gap) - gap <= Math.max(height, touch);
  const merit = (grid: ExampleLayout): number =>
    Math.min(grid.width / ems, grid.height / tallEms, LARGE_ENOUGH) * (examples.length % grid.columns ? RAGGED : 1);
  const usable = grids.filter((grid) => grid.columns === 1 || grid.width >= touch);
  // Where nothing fits, the grid with the fewest rows scrolls least.
  return (
    usable.filter(fits).sort((a, b) => merit(b) - merit(a) || b.columns - a.columns)[0] ?? usable[usable.length - 1]
  );
}
