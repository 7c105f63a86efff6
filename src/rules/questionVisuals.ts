import { withGap, withoutJoins } from '../arabic/joining';
import type { GapQuestion, Question } from '../contracts/exercise';
import type { Visual } from '../contracts/visual';
import { isArrangement, spell } from './answers';
import { confirmationOf } from './questionSpeech';

export function isVisible(visual: Visual | undefined): visual is Visual {
  return Boolean(visual?.image ?? visual?.label) || visual?.number !== undefined;
}

function labelOf({ options }: Question, optionId: string): string {
  return options.find(({ id }) => id === optionId)?.label ?? '';
}

/** The whole text that these options write: arranged, in their gap, or alone. */
export function writtenWith(question: Question, ids: readonly string[] = [question.answer].flat()): string {
  if (isArrangement(question)) return spell(question, ids);
  const label = labelOf(question, ids[0]);
  return question.type === 'missing-letter' ? question.before + withoutJoins(label) + question.after : label;
}

/** The text with its gap lit, empty or filled. It is one string, so that the answer can only land in its own place. */
export function gapVisual(question: GapQuestion, filled: boolean): Visual {
  const { before, after, answer, subject } = question;
  const missing = withoutJoins(labelOf(question, answer));
  const [head, middle, tail] = filled ? [before, missing, after] : withGap(before, missing, after);
  return { ...subject, label: head + middle + tail, lit: [head.length, head.length + middle.length] };
}

/** What a question taught, to be seen and heard again after it was missed. */
export function reviewVisual(question: Question): Visual {
  const { type, subject = {}, options, answer } = question;
  const { image, count } = subject;
  const right = options.find(({ id }) => id === answer);
  const said = confirmationOf(question);
  if (type === 'classify') return { image, count, label: subject.label ?? said, sayAr: said };
  if (!right || type === 'missing-letter' || (image && right.label)) {
    return { image, count, label: writtenWith(question), sayAr: said };
  }
  const sayAr = right.sayAr ?? said;
  return { ...right, label: right.label ?? (right.number === undefined ? sayAr : undefined), sayAr };
}
