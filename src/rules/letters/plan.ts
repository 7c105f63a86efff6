import type { Tested } from '../../contracts/answer';
import { isLetterId } from '../../contracts/letter';
import type { LetterTask } from '../../contracts/letterPath';
import type { Day } from '../../contracts/memory';
import { dueAmong, recordOf, wasMissed } from '../memory';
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
const BACKLOG = 32;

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
  const missed = records.filter(wasMissed).length;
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

/** Words due to be read again, then new ones, with one to build. None come before the first reading stop. */
function wordTasks(context: PathContext, today: Day, count: number): LetterTask[] {
  const { source, learner } = context;
  const passed = stopsPassed(source.stops, learner.path);
  if (count <= 0 || source.stops.slice(0, passed).every(({ teaches }) => teaches)) return [];
  const readable = source.words.filter(({ stops }) => stops <= passed);
  const easiest = easiestFirst(context, readable);
  const inPrint = readable.map(({ id }): Tested => ({ itemId: id, skill: 'read' }));
  const toRead = [
    ...dueAmong(inPrint, learner.memory, today).map(({ itemId }) => itemId),
    ...easiest.map(({ id }) => id),
  ];
  const toBuild = easiest.filter(({ builds }) => builds).slice(0, 1);
  return [
    ...[...new Set(toRead)].slice(0, count - toBuild.length).map((itemId): LetterTask => ({ type: 'read', itemId })),
    ...toBuild.map(({ id }): LetterTask => ({ type: 'build', itemId: id })),
  ];
}

/** What is due, then up to half in words, then the skills asked longest ago, going round again if they are few. */
function practiceTasks(context: PathContext, today: Day, due: readonly LetterTested[]): LetterTask[] {
  const askedOn = (tested: LetterTested): Day => recordOf(context.learner.memory, tested)?.askedOn ?? 0;
  const resting = taughtSkills(context)
    .filter((tested) => !due.some(({ itemId, skill }) => itemId === tested.itemId && skill === tested.skill))
    .sort((a, b) => askedOn(a) - askedOn(b));
  const skills = [...due, ...resting];
  const turns = Array.from({ length: QUESTIONS }, (_, turn) => skills[turn % skills.length]);
  const words = wordTasks(context, today, Math.min(QUESTIONS / 2, QUESTIONS - due.length));
  return [...reviewTasks(context, turns, QUESTIONS - words.length), ...words];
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
    : practiceTasks(context, today, due);
  const fresh = taughtBy(next).filter(isLetterId);
  const older = [...due, ...taughtSkills(context)].map(({ itemId }) => itemId);
  return [...tasks, ...traceTasks(context, fresh.length ? fresh.slice(-1) : older)];
}
