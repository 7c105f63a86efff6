import type { Question } from '../../contracts/exercise';
import type { Face } from '../../contracts/face';
import type { Answer, Tries } from '../../rules/answers';
import { layOutOptions, type OptionLayout } from './optionLayout';
import { TOUCH, space } from '../../theme';

/** What the runner gives the renderer of each question type. */
export interface RendererProps<Asked extends Question> {
  question: Asked;
  tries: Tries;
  width: number;
  height: number;
  onAnswer: (answer: Answer) => void;
}

export type TileState = 'right' | 'wrong' | 'held';

export function isVisible(face: Face | undefined): face is Face {
  return Boolean(face?.image ?? face?.label) || face?.number !== undefined;
}

const SUBJECT_SHARE = 0.4;

/** Lays out the options, and gives whatever stands above them the height that is left. */
export function shareRoom(
  options: readonly Face[],
  width: number,
  height: number,
  hasSubject: boolean,
): { layout: OptionLayout; subjectHeight: number } {
  const room = { width, height: height * (hasSubject ? 1 - SUBJECT_SHARE : 1), gap: space.sm, touch: TOUCH };
  const layout = layOutOptions(options, room);
  const rows = Math.ceil(options.length / layout.columns);
  const used = rows * (layout.height + (layout.speaker === 'below' ? TOUCH : 0) + space.sm);
  return { layout, subjectHeight: Math.min(width * 0.8, height - used - space.sm) };
}
