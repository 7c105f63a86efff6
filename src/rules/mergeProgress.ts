import type { LastingProgress } from '../contracts/backup';
import type { DayRecord, MemoryRecord } from '../contracts/memory';
import type { ById, ExerciseResult, LessonProgress } from '../contracts/records';
import { betterStars } from './stars';

type Merge<Value> = (ours: Value, theirs: Value) => Value;

function byRecord<Value>(better: Merge<Value>): Merge<ById<Value>> {
  return (ours, theirs) => {
    const merged = { ...theirs, ...ours };
    for (const [id, record] of Object.entries(ours)) {
      if (record !== undefined && theirs[id] !== undefined) merged[id] = better(record, theirs[id]);
    }
    return merged;
  };
}

/** The one nearer to known, then the higher on the ladder, then the later asked. A sticker stays either way. */
function betterMemory(ours: MemoryRecord, theirs: MemoryRecord): MemoryRecord {
  const lead = theirs.run - ours.run || theirs.step - ours.step || (theirs.askedOn ?? 0) - (ours.askedOn ?? 0);
  return { ...(lead > 0 ? theirs : ours), ...((ours.everKnown ?? theirs.everKnown) && { everKnown: true }) };
}

/** Never a sum, which would count the same play again at each restore. */
function fullerDay(ours: DayRecord, theirs: DayRecord): DayRecord {
  return { ...(theirs.tries > ours.tries ? theirs : ours), minutes: Math.max(ours.minutes, theirs.minutes) };
}

function furtherLesson(ours: LessonProgress, theirs: LessonProgress): LessonProgress {
  return ours.state !== 'done' && (theirs.state === 'done' || theirs.lastSlide > ours.lastSlide) ? theirs : ours;
}

function betterResult(ours: ExerciseResult, theirs: ExerciseResult): ExerciseResult {
  const later = theirs.attempts > ours.attempts ? theirs : ours;
  return { ...later, bestStars: betterStars(ours.bestStars, theirs.bestStars) };
}

const keepOurs = byRecord<string>((ours) => ours);

/** How a backup's group joins the one on the device. Merging the same group again changes nothing. */
export const MERGES: { [Kind in keyof LastingProgress]: Merge<LastingProgress[Kind]> } = {
  seen: keepOurs,
  places: keepOurs,
  celebrated: keepOurs,
  memory: byRecord(betterMemory),
  days: byRecord(fullerDay),
  path: byRecord<number>(Math.min),
  lessons: byRecord(furtherLesson),
  exercises: byRecord(betterResult),
  traces: byRecord(betterStars),
  games: byRecord<number>(Math.max),
  minutes: Math.max,
};

export const LASTING_KINDS = Object.keys(MERGES) as (keyof LastingProgress)[];
