import type { MemoryRecord } from '../contracts/memory';
import type { Item } from '../contracts/topic';
import type { Progress, Stars } from '../contracts/records';
import { quizId } from '../rules/quiz';
import { ringPercent } from '../rules/rings';
import { dayOf } from '../rules/days';
import { byEar, isKnown, recordOf } from '../rules/memory';
import { EXERCISES, LESSONS } from './course';
import { itemsOf, TOPICS } from './topics';

export const REPORT_PARTS = ['topics', 'lessons', 'exercises', 'known', 'toPractise'] as const;
export type ReportPart = (typeof REPORT_PARTS)[number];

export interface ReportRow {
  id: string;
  titleAr: string;
  image?: string;
  percent?: number;
  stars?: Stars;
}

const ITEM_IDS = TOPICS.flatMap((topic) => topic.itemIds);

type WordTest = (record: MemoryRecord | undefined) => boolean;

const WORD_TESTS: Record<'known' | 'toPractise', WordTest> = {
  known: (record) => isKnown(record, dayOf(new Date())),
  toPractise: (record) => record?.missedOn !== undefined && record.run === 0,
};

function wordRow({ id, wordAr, image }: Item): ReportRow {
  return { id, titleAr: wordAr, image };
}

function exerciseRows({ exercises }: Progress): ReportRow[] {
  const quizzes = TOPICS.map(({ id, titleAr, icon }) => ({ id: quizId(id), titleAr, image: icon }));
  const others = EXERCISES.map(({ id, titleAr, cover }) => ({ id, titleAr, image: cover.image }));
  return [...quizzes, ...others]
    .filter(({ id }) => exercises[id])
    .map((row) => ({ ...row, stars: exercises[row.id]?.bestStars }));
}

/** A child's saved progress, joined to the content that it names. */
export function reportRows(part: ReportPart, progress: Progress): ReportRow[] {
  switch (part) {
    case 'topics':
      return TOPICS.map(({ id, titleAr, icon, itemIds }) => ({
        id,
        titleAr,
        image: icon,
        percent: ringPercent(itemIds, progress.seen),
      }));
    case 'lessons':
      return LESSONS.filter(({ id }) => progress.lessons[id]?.state === 'done').map(({ id, titleAr, cover }) => ({
        id,
        titleAr,
        image: cover.image,
      }));
    case 'exercises':
      return exerciseRows(progress);
    default: {
      const listed = (id: string): boolean => WORD_TESTS[part](recordOf(progress.memory, byEar(id)));
      const items = TOPICS.filter(({ itemIds }) => itemIds.some(listed)).flatMap(({ id }) => itemsOf(id));
      return items.filter(({ id }) => listed(id)).map(wordRow);
    }
  }
}

/** The figure beside a part's name: the share of all cards seen, or its number of rows. It reads no topic's words. */
export function reportFigure(part: ReportPart, progress: Progress): number | string {
  if (part === 'topics') return `${ringPercent(ITEM_IDS, progress.seen)}%`;
  if (part === 'known' || part === 'toPractise')
    return ITEM_IDS.filter((id) => WORD_TESTS[part](recordOf(progress.memory, byEar(id)))).length;
  return reportRows(part, progress).length;
}
