import { isLetterId } from '../../contracts/letter';
import type { LetterTask } from '../../contracts/letterPath';
import type { Day } from '../../contracts/memory';
import { recordOf } from '../memory';
import { confusionTasks, dueSkills, skillTask, taughtSkills, traceTasks } from './practice';
import type { Learner, PathContext } from './source';
import { stopsPassed, taughtBy, type LetterTested } from './standing';
import { easiestFirst, stopTasks } from './stops';

const QUESTIONS = 8;
const REVIEWS_BEFORE_A_STOP = 3;
const MOST_STOPS = 3;
/** A day of practice comes before the next stop for each so many skills missed at their last try. */
const MISSES_FOR_A_DAY = 4;
const MOST_PRACTICE_DAYS = 2;
/** So many skills due earn a day of practice too. */
const BACKLOG = 24;

/** Days on which the child has practised since her last stop, or -1 if that stop was today. */
function daysPractised({ path, days }: Learner, today: Day): number {
  const lastStop = Math.max(...Object.values(path).map((day = 0) => (day > today ? 0 : day)), 0);
  if (lastStop === today) return -1;
  return Object.entries(days).filter(([day, record]) => +day > lastStop && +day < today && record?.tries).length;
}

/** `quick` is mostly about words heard, so it counts only as far as her letters bear it out. */
function stopsToday(context: PathContext, today: Day, due: number, quick: boolean): number {
  const records = taughtSkills(context).map((tested) => recordOf(context.learner.memory, tested));
  if (!records.length) return 1;
  const missed = records.filter((record) => record?.missedOn !== undefined && !record.run).length;
  if (quick && missed < MOST_STOPS) return MOST_STOPS - missed;
  const owed = Math.max(Math.floor(missed / MISSES_FOR_A_DAY), Number(due >= BACKLOG));
  return Number(daysPractised(context.learner, today) >= Math.min(owed, MOST_PRACTICE_DAYS));
}

function reviewTasks(context: PathContext, skills: readonly LetterTested[], count: number): LetterTask[] {
  const confusion = confusionTasks(context, skills);
  const found = confusion.flatMap((task) => (task.type === 'find' ? task.letterId : []));
  const others = skills.filter(({ itemId, skill }) => skill !== 'shapes' || !found.includes(itemId));
  return [...confusion, ...others.slice(0, count - found.length).map((tested) => skillTask(context, tested))];
}

/** What is due, then new words to read, then the skills that were asked longest ago. */
function practiceTasks(context: PathContext, due: readonly LetterTested[], passed: number): LetterTask[] {
  const { source, learner } = context;
  const askedOn = (tested: LetterTested): Day => recordOf(learner.memory, tested)?.askedOn ?? 0;
  const resting = taughtSkills(context)
    .filter((tested) => !due.some(({ itemId, skill }) => itemId === tested.itemId && skill === tested.skill))
    .sort((a, b) => askedOn(a) - askedOn(b));
  const hasBlended = source.stops.slice(0, passed).some(({ teaches }) => !teaches);
  const readable = source.words.filter(({ stops }) => hasBlended && stops <= passed);
  const words = easiestFirst(context, readable).slice(0, Math.max(0, Math.min(QUESTIONS / 2, QUESTIONS - due.length)));
  return [
    ...reviewTasks(context, [...due, ...resting], QUESTIONS - words.length),
    ...words.map(({ id, builds }, turn): LetterTask => ({ type: builds && !turn ? 'build' : 'read', itemId: id })),
  ];
}

/** The letter part of one lesson: a few reviews and the next stop, or else practice, and then one trace. */
export function planLetters(context: PathContext, today: Day, quick: boolean): LetterTask[] {
  const { stops } = context.source;
  const passed = stopsPassed(stops, context.learner.path);
  const due = dueSkills(context, today);
  const next = stops.slice(passed, passed + stopsToday(context, today, due.length, quick));
  const tasks = next.length
    ? [
        ...reviewTasks(context, due, REVIEWS_BEFORE_A_STOP - Number(next.length === MOST_STOPS)),
        ...next.flatMap((_, ahead) => stopTasks(context, passed + ahead, next.length > 1)),
      ]
    : practiceTasks(context, due, passed);
  const fresh = taughtBy(next).filter(isLetterId);
  const older = [...due, ...taughtSkills(context)].map(({ itemId }) => itemId);
  return [...tasks, ...traceTasks(context, fresh.length ? fresh.slice(-1) : older)];
}
