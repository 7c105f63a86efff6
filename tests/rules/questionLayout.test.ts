import { roomInEms } from '../../src/arabic/width';
import { PART_GAP, PLACE_GAP, layOutQuestion } from '../../src/components/exercise/questionLayout';
import { layOutScrollingGrid } from '../../src/components/exercise/tileLayout';
import { EXERCISES } from '../../src/content/course';
import { whenUnheard } from '../../src/rules/fairness';
import { reviewVisual } from '../../src/rules/questionVisuals';
import { TOUCH, space } from '../../src/theme';
import { ALL_QUESTIONS, TOPIC_QUESTIONS } from '../support/questions';

/** What is left for a question at 320x568, 360x640, 390x844, 844x390 and 820x1180, under a lesson's taller bar. */
const ROOMS = [
  [288, 440],
  [328, 512],
  [358, 716],
  [808, 262],
  [788, 1052],
].map(([width, height]) => ({ width, height }));

const printed = ALL_QUESTIONS.filter((question) => whenUnheard(question) === 'printed').map((question) => ({
  ...question,
  subject: { label: question.subject.sayAr },
}));

/** A layout depends only on which parts a question has and how much room their texts need, so twins are tried once. */
const shapeOf = ({ type, subject = {}, before, after, solvedAr, options, answer }) => {
  const partsOf = ({ image, label, number }) => [Boolean(image), label, number];
  const said = solvedAr ?? subject.sayAr ?? options.find(({ id }) => id === answer).sayAr;
  return JSON.stringify([type, before, after, roomInEms(said).toFixed(2), [subject, ...options].map(partsOf)]);
};
const SHAPES = [...new Map([...ALL_QUESTIONS, ...printed].map((question) => [shapeOf(question), question])).values()];

function faultsIn(question, room) {
  const { beside, card, answers, scale } = layOutQuestion(question, room);
  const { tiles, place } = answers;
  const sizes = question.options.map(tiles.sizeOf);
  const rowWidth = sizes.slice(0, tiles.columns).reduce((sum, { width }) => sum + width + tiles.gap, -tiles.gap);
  const isOrder = question.type === 'order-letters';
  const faults = {
    'too small': !(scale >= 1) || sizes.some(({ textSize }) => textSize < 24),
    'hard to touch': sizes.some(({ width, height }) => Math.min(width, height) < TOUCH),
    'too tall': answers.height + (beside ? 0 : card.height + PART_GAP) > room.height,
    'too wide': rowWidth + (beside ? card.width + PART_GAP : 0) > room.width + (isOrder ? 2 * space.md : 0),
    'not in one row': isOrder
      ? tiles.columns < sizes.length
      : place && question.answer.length * (place.width + PLACE_GAP) - PLACE_GAP > answers.width,
  };
  return Object.keys(faults).flatMap((fault) => (faults[fault] ? `${question.name}: ${fault}` : []));
}

test.each(ROOMS)('every question fits $width x $height', (room) => {
  expect(SHAPES.flatMap((question) => faultsIn(question, room))).toEqual([]);
});

test.each(ROOMS)('four letters fill $width x $height', (room) => {
  for (const question of TOPIC_QUESTIONS.filter(({ name }) => name.startsWith('alphabet#'))) {
    const { width, height, textSize } = layOutQuestion(question, room).answers.tiles.sizeOf(question.options[0]);
    expect(4 * width * height).toBeGreaterThan((room.width > room.height ? 0.4 : 0.55) * room.width * room.height);
    expect(textSize).toBeGreaterThan(70);
  }
});

test("all of an exercise's missed words are readable on the smallest result", () => {
  const cramped = EXERCISES.filter(
    ({ questions }) => layOutScrollingGrid(questions.map(reviewVisual), { width: 288, height: 196 }).scale < 1,
  );
  expect(cramped.map(({ id }) => id)).toEqual([]);
});
