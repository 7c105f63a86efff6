import { inkOf } from '../../arabic/height';
import type { Room } from '../../contracts/activity';
import type { Visual } from '../../contracts/visual';
import type { Slide } from '../../contracts/lesson';
import { TOUCH, space } from '../../theme';
import { LEAST_TAUGHT_SIZE } from '../visualLayout';
import { LEAST_PICTURE, fittingSize, textBox, type TextBox } from '../textBox';

/** A grid of equal cells, and what each holds. */
export interface ExampleLayout extends Room {
  columns: number;
  textSize: number;
  /** For an example with no picture, which has its whole cell. */
  unpicturedSize: number;
  picture: number;
  /** The picture stands beside its word, and not over it. */
  beside: boolean;
}

export interface SlideLayout {
  /** The stage stands beside the text, and not over it. */
  beside: boolean;
  stage: Room;
  text: TextBox;
  examples?: ExampleLayout;
  /** The height of the whole. */
  needs: number;
}

export const EXAMPLE_GAP = space.sm;
export const EXAMPLE_BORDER = 3;
/** A cell's height for a word, in ems. It leaves room for a kasra under a deep letter. */
export const EXAMPLE_EMS = 2.2;
const LARGEST = { cell: 340, text: 200 };
const LEAST_EXAMPLE_PICTURE = 40;
/** Past this text size, fewer rows and larger pictures matter more than larger letters. */
const LARGE_ENOUGH = { alone: 72, pictured: 44 };
/** What a grid's merit is multiplied by when its last row is short. */
const RAGGED = 0.75;

function cellsOf(examples: readonly Visual[], stage: Room, columns: number, beside: boolean): ExampleLayout {
  const share = (length: number, parts: number): number => Math.floor((length + EXAMPLE_GAP) / parts) - EXAMPLE_GAP;
  const width = Math.min(share(stage.width, columns), 2 * LARGEST.cell);
  const height = Math.min(share(stage.height, Math.ceil(examples.length / columns)), 2 * width, LARGEST.cell);
  const [across, down] = [width, height].map((side) => side - 2 * EXAMPLE_BORDER);
  const sizeIn = (room: number, tall: number, shown = examples): number =>
    Math.min(LARGEST.text, Math.floor(tall), ...shown.map(({ label = '' }) => fittingSize(label, room)));
  const unpictured = examples.filter(({ image }) => !image);
  const tallest = Math.max(0, ...unpictured.map(({ label = '' }) => inkOf(label).ems));
  const cell = { columns, width, height, beside, unpicturedSize: sizeIn(across, down / tallest, unpictured) };
  if (unpictured.length === examples.length) return { ...cell, picture: 0, textSize: cell.unpicturedSize };
  if (beside) {
    const picture = Math.floor(Math.min(down - space.xs, across * 0.38));
    return { ...cell, picture, textSize: sizeIn(across - picture, down / EXAMPLE_EMS) };
  }
  const textSize = sizeIn(across, Math.max(LEAST_TAUGHT_SIZE, (down * 0.45) / EXAMPLE_EMS));
  return { ...cell, textSize, picture: Math.floor(Math.min(across, down - textSize * EXAMPLE_EMS) - space.xs) };
}

/** The grid in which the examples are drawn largest, if any lets them be read and tapped. */
function layOutExamples(examples: readonly Visual[], stage: Room): ExampleLayout | undefined {
  const pictured = examples.some(({ image }) => image);
  // A letter beside a pictured word is what the slide teaches, so it must not be the smallest thing on it.
  const isMixed = pictured && examples.some(({ image }) => !image);
  const merit = ({ textSize, unpicturedSize, picture, columns }: ExampleLayout): number =>
    (pictured ? Math.min(textSize, LARGE_ENOUGH.pictured) * picture ** 0.5 : Math.min(textSize, LARGE_ENOUGH.alone)) *
    (isMixed ? unpicturedSize : 1) *
    (examples.length % columns ? RAGGED : 1);
  return examples
    .flatMap((_, index) => [false, true].map((beside) => cellsOf(examples, stage, index + 1, beside)))
    .filter(({ width, height, textSize }) => Math.min(width, height) >= TOUCH && textSize >= LEAST_TAUGHT_SIZE)
    .filter(({ beside, width, height }) => !beside || width > 1.25 * height)
    .filter(({ picture }) => !pictured || picture >= LEAST_EXAMPLE_PICTURE)
    .sort((a, b) => merit(b) - merit(a) || b.columns - a.columns)[0];
}

/** `textScale` is the system's text size, which the slide's sentence follows. */
export function slideLayout({ textAr, image, examples }: Slide, { width, height }: Room, textScale = 1): SlideLayout {
  const beside = Boolean(image) && width > 1.6 * height;
  const stageWidth = beside ? Math.floor(Math.min(height, width * 0.4)) : width;
  const size = Math.min(width, height) >= 560 ? 38 : height > 520 || (beside && width > 640) ? 28 : LEAST_TAUGHT_SIZE;
  const text = textBox(textAr, Math.floor(size * textScale), beside ? width - stageWidth : width);
  const stage = {
    width: stageWidth,
    height: Math.max(image ? LEAST_PICTURE : TOUCH, height - (beside ? 0 : text.height)),
  };
  let cells = examples && layOutExamples(examples, stage);
  // Rather than shrink further, the stage grows and the slide scrolls.
  while (examples && !cells && stage.height < examples.length * LARGEST.cell) {
    stage.height += space.sm;
    cells = layOutExamples(examples, stage);
  }
  const needs = beside ? Math.max(stage.height, text.height) : stage.height + text.height;
  return { beside, stage, text, examples: cells, needs };
}
