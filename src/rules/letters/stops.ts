import { stripMarks } from '../../arabic/marks';
import { isLetterId, type LetterId } from '../../contracts/letter';
import { LONG_VOWELS, VOWELS, type LetterTask } from '../../contracts/letterPath';
import type { PrimerWord } from '../../contracts/primer';
import { byEar, recordOf } from '../memory';
import { shuffled, withHeadShuffled } from '../random';
import { letterTasks } from './practice';
import type { PathContext } from './source';
import { taughtBy } from './standing';

const QUESTIONS = { full: 6, brief: 3 };
const SHORT_WORD = 5;
const EASIEST_WORDS = 10;
/** لَا and آ look like neither of their halves, so each is shown forming before it is first asked. */
const FUSED_WITH_ALIF: LetterId[] = ['laam', 'alif'];

/** Those whose pictures the child can name. Words not yet read come first, and among them short ones that she has met. */
export function easiestFirst({ learner: { memory }, random }: PathContext, words: readonly PrimerWord[]): PrimerWord[] {
  const isMet = ({ id }: PrimerWord): boolean => Boolean(recordOf(memory, byEar(id)));
  const cost = (word: PrimerWord): number =>
    (recordOf(memory, { itemId: word.id, skill: 'read' }) ? 4 : 0) +
    (stripMarks(word.text).length > SHORT_WORD ? 2 : 0) +
    (isMet(word) ? 0 : 1);
  const sorted = words
    .filter((word) => word.plain || isMet(word))
    .map((word) => ({ word, cost: cost(word) }))
    .sort((a, b) => a.cost - b.cost);
  const tied = sorted.filter((each) => each.cost === sorted[0].cost).length;
  return withHeadShuffled(sorted, Math.min(tied, EASIEST_WORDS), random).map(({ word }) => word);
}

/** Blend, read and build. A word just blended is not read, since its picture would be fresh in mind. */
function readingTasks(context: PathContext, isNew: (word: PrimerWord) => boolean, questions: number): LetterTask[] {
  const words = easiestFirst(context, context.source.words.filter(isNew));
  const nursery = context.source.nurseryWords.filter(isNew);
  const candidates = [...nursery, ...words];
  const share = questions / 3;
  const blended = candidates.filter(({ blends }) => blends).slice(0, Math.max(share, nursery.length + 1));
  const built = candidates.filter(({ builds }) => builds).slice(0, share);
  const read = words.filter((word) => !blended.includes(word)).slice(0, questions - built.length);
  return [
    ...blended.map(({ id }): LetterTask => ({ type: 'blend', itemId: id })),
    ...read.map(({ id }): LetterTask => ({ type: 'read', itemId: id })),
    ...built.map(({ id }): LetterTask => ({ type: 'build', itemId: id })),
  ];
}

function fusedSyllables({ source: { stops } }: PathContext, at: number): LetterTask[] {
  const canRead = (passed: number, letterId: LetterId): boolean => {
    const taught = taughtBy(stops.slice(0, passed));
    return taught.includes(letterId) && taught.includes('long-vowels');
  };
  return FUSED_WITH_ALIF.filter((id) => canRead(at + 1, id) && !canRead(at, id)).map((letterId) => ({
    type: 'stretch',
    letterId,
    vowel: 'aa',
  }));
}

function exercisesOf(context: PathContext, at: number, questions: number): LetterTask[] {
  const { source, random } = context;
  const { teaches } = source.stops[at];
  const earlier = source.stops.slice(0, at);
  const letters = shuffled(taughtBy(earlier).filter(isLetterId), random);
  const syllables = (vowels: typeof VOWELS | typeof LONG_VOWELS, count: number): LetterTask[] =>
    shuffled([...vowels, ...vowels], random)
      .slice(0, count)
      .map((vowel, turn) => ({
        type: turn % 2 ? 'consonant' : 'vowel',
        letterId: letters[turn % letters.length],
        vowel,
      }));

  if (teaches && isLetterId(teaches)) {
    return [...fusedSyllables(context, at), ...letterTasks(context, teaches).slice(0, questions)];
  }
  if (teaches === 'long-vowels') {
    const plain = letters.filter((id) => !FUSED_WITH_ALIF.includes(id));
    const stretches = LONG_VOWELS.slice(0, questions / 2).map((vowel, turn): LetterTask => ({
      type: 'stretch',
      letterId: plain[turn % plain.length],
      vowel,
    }));
    return [...stretches, ...fusedSyllables(context, at), ...syllables(LONG_VOWELS, questions)];
  }
  // A sign's stop reads the words that waited for it, and a reading stop those of its whole group.
  const since = teaches ? at : earlier.findLastIndex((stop) => !stop.teaches) + 1;
  const reading = readingTasks(context, ({ stops }) => stops > since && stops <= at + 1, questions);
  return [...syllables(VOWELS, questions - reading.filter(({ type }) => type !== 'blend').length), ...reading];
}

/** The lesson and exercises of one stop. A brief stop is for a child who seems to know it already. */
export function stopTasks(context: PathContext, at: number, brief: boolean): LetterTask[] {
  const { id, lessonId } = context.source.stops[at];
  const tasks = exercisesOf(context, at, brief ? QUESTIONS.brief : QUESTIONS.full);
  if (lessonId) tasks.unshift({ type: 'slides', lessonId, brief });
  return tasks.map((task, index) => (index === tasks.length - 1 ? { ...task, passes: id } : task));
}
