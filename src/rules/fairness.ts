import { stripMarks } from '../arabic/marks';
import type { Question } from '../contracts/exercise';
import { writtenWith } from './questionVisuals';

/** What becomes of a question whose subject can't be heard. */
export type Unheard = 'unchanged' | 'printed' | 'left-out';

/** A word's last marks, with the alif that carries a tanween. */
const CASE_ENDING = /(\u064B\u0651?ا|[\u064B-\u0652]+)(?=$|[ .،؟!])/g;

/** What the right answer writes, and then what each wrong choice would. A spare tile stands in for the last one. */
function writings(question: Question): string[] {
  const rightIds = [question.answer].flat();
  const wrongIds = question.options.map(({ id }) => id).filter((id) => !rightIds.includes(id));
  return [rightIds, ...wrongIds.map((id) => [...rightIds.slice(0, -1), id])].map((ids) => writtenWith(question, ids));
}

/** A picture shows which word is meant, but not its ending: كِتَابٌ and كِتَابٍ look the same. */
function pictureDecides(question: Question): boolean {
  const [right, ...wrongs] = writings(question).map((text) => text.replace(CASE_ENDING, ''));
  return !wrongs.includes(right);
}

/** A question stays if the screen alone decides it, or if its subject can be printed without showing the answer. */
export function whenUnheard(question: Question): Unheard {
  const { type, subject, options, bySight } = question;
  if (!subject?.sayAr || subject.label || bySight) return 'unchanged';
  // A word to be sorted is hidden only when its spelling is the answer.
  if (type === 'classify') return 'left-out';
  if (!options.some(({ label }) => label)) return subject.image ? 'unchanged' : 'printed';
  if (subject.image) return pictureDecides(question) ? 'unchanged' : 'left-out';
  if (type !== 'choose-one') return 'left-out';
  return stripMarks(subject.sayAr).includes(stripMarks(writings(question)[0])) ? 'left-out' : 'printed';
}

export function fairQuestions<Asked extends Question>(questions: readonly Asked[], soundOn: boolean): Asked[] {
  return questions.filter((question) => soundOn || whenUnheard(question) !== 'left-out');
}
