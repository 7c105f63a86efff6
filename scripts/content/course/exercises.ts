import { withoutJoins } from '../../../src/arabic/joining';
import { stripMarks } from '../../../src/arabic/marks';
import type { Exercise, GapQuestion, Question } from '../../../src/contracts/exercise';
import type { Visual } from '../../../src/contracts/visual';
import { rudeTextIn } from '../../../src/rules/rudeQuestion';
import { fieldsOf } from '../fields';
import type { Context } from './context';
import { compileEach, fail } from './faults';
import { coverOf } from './lessons';
import { matchingQuestion } from './matching-drills';
import { findQuestion, oddQuestion, sortQuestion } from './rule-drills';
import type { Drill, ExerciseSource } from './schema';
import { spellingQuestion } from './spelling-drills';
import { withTested } from './tested';

/** Words that are never cut into tiles, misspelt or offered as a wrong choice. */
const SACRED =
  /(?:^|[ .،؟!:])[وفبكل]?(?:ال|ل)?(?:لله|الله|إله|رب|رحمن|قرآن|مصحف|محمد|نبي|رسول|كعبة|صلاة|مسجد)ا?(?:$|[ .،؟!:])/;
/** These flags carry sacred words. */
const SACRED_FLAGS = ['flag/sa', 'flag/iq'];

function shown({ label, image, number, count }: Visual): string {
  return JSON.stringify([label, image, number, count]);
}

/** What stands under the tick is what is then said: alone, or first of two hearings. */
function fillsItsGap({ before, after, options, answer, solvedAr, subject }: GapQuestion): boolean {
  const whole = before + withoutJoins(options.find(({ id }) => id === answer)?.label ?? '') + after;
  return `${solvedAr ?? subject?.sayAr}،`.startsWith(`${whole}،`);
}

function checked(question: Question): Question {
  const { promptAr, ...played } = question;
  const sacred = fieldsOf(played).find(({ value }) => SACRED.test(stripMarks(value)) || SACRED_FLAGS.includes(value));
  if (sacred) fail(`${sacred.value} is sacred, and is not played with`);
  const rude = rudeTextIn(question);
  if (rude) fail(`it can show or say ${rude}, which is rude`);
  if (question.type === 'missing-letter' && !fillsItsGap(question)) fail('filled in, it is not the text that is said');
  if (question.options.length < 2) fail('it needs a wrong choice, and one that the voice keeps apart from the answer');

  // A word may need the same tile twice, so only a lone answer must be unique.
  const keys: string[] = [question.answer].flat();
  const right = new Set(question.options.filter(({ id }) => keys.includes(id)).map(shown));
  const wrong = question.options.filter(({ id }) => !keys.includes(id)).map(shown);
  const repeatsRight = keys.length === 1 && wrong.some((visual) => right.has(visual));
  if (repeatsRight || new Set(wrong).size < wrong.length) fail('two of its options look the same');
  return question;
}

function questionsOf(context: Context, drill: Drill, where: string, problems: string[]): Question[] {
  const each = <Entry extends string | string[]>(entries: Entry[], ask: (entry: Entry) => Question): Question[] =>
    compileEach(
      entries,
      (entry) => `${where} > ${drill.drill} > ${[entry].flat().join(', ')}`,
      problems,
      (entry) => withTested(context.lexicon, drill.drill, checked(ask(entry))),
    );
  if (drill.drill === 'sort') return each(drill.words, (word) => sortQuestion(context, drill, word));
  if (drill.drill === 'find') return each(drill.rows, (row) => findQuestion(context, drill, row));
  if (drill.drill === 'odd') return each(drill.rows, (row) => oddQuestion(context, drill, row));
  if ('words' in drill) return each(drill.words, (word) => spellingQuestion(context, drill, word));
  return each(drill.rows, (row) => matchingQuestion(context, drill, row));
}

/** With no cover of its own, an exercise shows one of its pictures or answers that its neighbours do not. */
function defaultCover(questions: Question[], taken: Set<string>): Visual {
  const pictures = questions.flatMap(({ subject }) => (subject?.image ? { image: subject.image } : []));
  const answers = questions.map(({ options, answer }) => ({
    label: options.find(({ id }) => id === [answer].flat()[0])?.label,
  }));
  const cover = [...pictures, ...answers].find((visual) => !taken.has(shown(visual))) ?? fail('it needs a cover');
  taken.add(shown(cover));
  return cover;
}

/** Compiles the exercises that are listed together: one lesson's, or the general ones. */
export function compileExercises(
  context: Context,
  sources: ExerciseSource[],
  level: Exercise['level'],
  file: string,
  problems: string[],
): Exercise[] {
  const covers = new Set<string>();
  const where = ({ id }: ExerciseSource): string => `${file}: ${id}`;
  return compileEach(sources, where, problems, (source) => {
    const questions = source.drills.flatMap((drill) => questionsOf(context, drill, where(source), problems));
    const cover = source.cover ? coverOf(context.lexicon, source.cover) : defaultCover(questions, covers);
    return { id: source.id, titleAr: source.titleAr, level, cover, questions };
  });
}
