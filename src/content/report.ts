import { formsOf } from '../arabic/letters';
import type { Visual } from '../contracts/visual';
import { LETTERS, LETTER_IDS, isLetterId } from '../contracts/letter';
import type { Day } from '../contracts/memory';
import type { Progress } from '../contracts/records';
import type { TopicSummary } from '../contracts/topic';
import { visualOf } from '../rules/cards';
import { knownAmong } from '../rules/knownWords';
import { letterPercent, skillsOf } from '../rules/letters/standing';
import { recordOf } from '../rules/memory';
import { standingOf, toPractise, type Standing } from '../rules/parentView';
import { quizId } from '../rules/quiz';
import { ringPercent } from '../rules/rings';
import { gameStars, starTotal, traceId } from '../rules/stars';
import { EXERCISES, LESSONS } from './course';
import { GAMES } from './games';
import { GUIDES, letterName } from './guides';
import { labels, pictures } from './labels';
import { TOPICS, itemById, topicById, topicOfItem } from './topics';

export interface ReportRow {
  id: string;
  titleAr: string;
  visual: Visual;
  /** Tells apart rows with one title. */
  noteAr?: string;
  value?: string;
  stars?: number;
  /** In the order of `LETTER_SKILLS`. */
  skills?: Standing[];
  /** The row is a topic, and opens its known words. */
  opens?: boolean;
}

interface Report {
  /** What the Parent Area shows on the line that opens the report. */
  figure(progress: Progress, today: Day): number;
  rows(progress: Progress, today: Day): ReportRow[];
}

export type ReportPart = 'knownLetters' | 'known' | 'topics' | 'lessons' | 'exercises' | 'traces' | 'games';

const WORD_TOPICS = TOPICS.filter(({ itemIds }) => !isLetterId(itemIds[0]));
const NO_STARS = { exercises: {}, traces: {}, games: {} };

function itemRow(itemId: string): ReportRow {
  const item = itemById(itemId);
  // A row is too small for things to count, so a number is its digit alone.
  return {
    id: itemId,
    titleAr: item.wordAr,
    visual: item.number === undefined ? visualOf(item) : { number: item.number },
  };
}

function topicRow({ id, titleAr, icon }: TopicSummary): ReportRow {
  return { id, titleAr, visual: { image: icon } };
}

function exerciseRows({ exercises }: Progress): ReportRow[] {
  // A letter's questions keep their stars under its lesson's id.
  const course = [...LESSONS.filter(({ letterId }) => letterId), ...EXERCISES];
  const rows = [
    ...TOPICS.map((topic) => ({ ...topicRow(topic), id: quizId(topic.id) })),
    ...course.map(({ id, titleAr, cover }) => ({ id, titleAr, visual: cover })),
  ]
    .filter(({ id }) => exercises[id])
    .map((row) => ({ ...row, stars: exercises[row.id]?.bestStars }));
  const retired = rows.reduce((left, { stars = 0 }) => left - stars, starTotal({ ...NO_STARS, exercises }));
  const visual = { image: pictures.cards.star };
  return retired > 0 ? [...rows, { id: 'retired', titleAr: labels.parent.retired, visual, value: `${retired}` }] : rows;
}

/** A child's saved progress, joined to the content that it names. */
export const REPORTS: Record<ReportPart, Report> = {
  knownLetters: {
    figure: ({ memory }, today) => LETTER_IDS.filter((id) => letterPercent(memory, id, today) === 100).length,
    rows: ({ memory }, today) =>
      LETTER_IDS.map((id) => ({
        ...itemRow(id),
        skills: skillsOf(id).map((tested) => standingOf(recordOf(memory, tested), today)),
      })),
  },
  known: {
    figure: ({ memory }, today) => WORD_TOPICS.flatMap(({ itemIds }) => knownAmong(itemIds, memory, today)).length,
    rows: ({ memory }, today) =>
      WORD_TOPICS.flatMap((topic) => {
        const known = knownAmong(topic.itemIds, memory, today).length;
        return known > 0 ? { ...topicRow(topic), value: `${known} / ${topic.itemIds.length}`, opens: true } : [];
      }),
  },
  topics: {
    figure: ({ seen }) => TOPICS.filter(({ itemIds }) => ringPercent(itemIds, seen) === 100).length,
    rows: ({ seen }) => TOPICS.map((topic) => ({ ...topicRow(topic), value: `${ringPercent(topic.itemIds, seen)}%` })),
  },
  lessons: {
    figure: (progress, today) => REPORTS.lessons.rows(progress, today).length,
    rows: ({ lessons }) =>
      LESSONS.filter(({ id }) => lessons[id]?.state === 'done').map(({ id, titleAr, cover, kind, level }) => ({
        id,
        titleAr,
        visual: cover,
        noteAr: level ? labels.lessons[`level${level}`] : labels.home[kind],
      })),
  },
  exercises: { figure: ({ exercises }) => starTotal({ ...NO_STARS, exercises }), rows: exerciseRows },
  traces: {
    figure: ({ traces }) => starTotal({ ...NO_STARS, traces }),
    rows: ({ traces }) =>
      GUIDES.map(({ letterId, form }) => ({
        id: traceId(letterId, form),
        titleAr: letterName(letterId),
        visual: { label: formsOf(LETTERS[letterId])[form] },
        noteAr: labels.cards[form],
        stars: traces[traceId(letterId, form)],
      })).filter(({ stars }) => stars !== undefined),
  },
  games: {
    figure: ({ games }) => starTotal({ ...NO_STARS, games }),
    rows: ({ games }) =>
      GAMES.map(({ id }) => ({
        id,
        titleAr: labels.games[id],
        visual: { image: pictures.games[id] },
        stars: gameStars(games[id] ?? 0),
      })),
  },
};

export function knownWordRows(topicId: string, { memory }: Progress, today: Day): ReportRow[] {
  return knownAmong(topicById(topicId).itemIds, memory, today).map(itemRow);
}

export function practiceRows({ memory }: Progress, today: Day): ReportRow[] {
  return toPractise(memory, today, (itemId) => topicOfItem(itemId) !== undefined).map(itemRow);
}
