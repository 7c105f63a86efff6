import type { Room } from '../../contracts/activity';
import type { ArrangeQuestion, Question } from '../../contracts/exercise';
import type { Visual } from '../../contracts/visual';
import { isArrangement } from '../../rules/answers';
import { gapVisual, isVisible, writtenWith } from '../../rules/questionVisuals';
import { confirmationOf } from '../../rules/questionSpeech';
import { TOUCH, space } from '../../theme';
import { best, insideTile, layOutGrid, layOutRow, scaleOf, type TileLayout } from './tileLayout';

interface AnswersLayout extends Room {
  tiles: TileLayout;
  /** One of the places in which a word is built. */
  place?: Room;
  scale: number;
}

export interface QuestionLayout {
  /** The card stands beside the answers, and not over them. */
  beside: boolean;
  card: Room;
  /** The room in the card under the prompt. */
  subject: Room;
  answers: AnswersLayout;
  /** How many times its least size the smallest thing is drawn at. Under 1 the question does not fit. */
  scale: number;
}

export const PART_GAP = 12;
export const PLACE_GAP = space.xs;
export const CARD_PADDING = space.sm;
/** The card with only its prompt. */
const LEAST_CARD = { width: 260, height: TOUCH + 2 * CARD_PADDING };
/** Tiles this large need no second row. */
const EASY_SCALE = 1.6;
const CARD_SHARES = [0.2, 0.25, 0.3, 0.35, 0.4, 0.45, 0.5, 0.55, 0.6, 0.65, 0.7];

export function insideCard({ width, height }: Room): Room {
  return { width: width - 2 * CARD_PADDING, height: height - 2 * CARD_PADDING };
}

/** A word to be sorted is a tile, small enough not to hide the bins that it is dragged over. */
function draggedTile({ width, height }: Room): Room {
  return { width: Math.floor(width * 0.7), height: Math.floor(Math.min(height - space.sm, width * 0.7)) };
}

/** The subject and the empty place of `drag-to-target`. A word's place is under the picture, and a picture's beside it. */
export function layOutTarget(
  { options }: Question,
  { width, height }: Room,
): { isCaption: boolean; picture: Room; place: Room } {
  if (options.some(({ image }) => image)) {
    const side = Math.min(height, width / 2 - space.sm);
    const square = { width: side, height: side };
    return { isCaption: false, picture: square, place: square };
  }
  const place = { width: width * 0.7, height: Math.max(TOUCH, height * 0.34) };
  return { isCaption: true, picture: { width, height: height - place.height - space.sm }, place };
}

function subjectScale(question: Question, visual: Visual, room: Room): number {
  if (question.type === 'classify') return scaleOf(visual, insideTile(visual, room));
  if (question.type !== 'drag-to-target') return scaleOf(visual, room);
  const { picture, place } = layOutTarget(question, room);
  const dropped = question.options.map((option) => scaleOf(option, insideTile(option, place)));
  return Math.min(scaleOf(visual, picture), ...dropped.filter((scale) => scale < 1));
}

/** The places share one touch target, so a long word's can be narrower than a finger. */
function layOutBuilding({ options, answer }: ArrangeQuestion, { width, height }: Room): AnswersLayout {
  const across = Math.floor((width + PLACE_GAP) / answer.length - PLACE_GAP);
  const down = Math.floor(Math.max(TOUCH, Math.min(across * 1.2, height * 0.34)));
  const place = { width: Math.min(across, down * 2), height: down };
  const left = height - down - PART_GAP;
  const inOneRow = layOutGrid(options, { width, height: Math.min(left, down) });
  const tiles =
    inOneRow.scale >= EASY_SCALE
      ? inOneRow
      : layOutGrid(options, { width, height: Math.min(left, 2 * down + space.sm) });
  const placed = Math.min(...options.map((option) => scaleOf(option, insideTile(option, place))));
  return {
    width,
    height: down + PART_GAP + tiles.height,
    tiles,
    place,
    scale: placed < 1 ? Math.min(placed, tiles.scale) : tiles.scale,
  };
}

function layOutAnswers(question: Question, room: Room): AnswersLayout {
  if (question.type === 'build-word') return layOutBuilding(question, room);
  const isOrder = question.type === 'order-letters';
  const button = isOrder ? TOUCH + PART_GAP : 0;
  const tiles = (isOrder ? layOutRow : layOutGrid)(question.options, { ...room, height: room.height - button });
  return { width: room.width, height: tiles.height + button, tiles, scale: tiles.scale };
}

/** Everything that the card will show under its prompt, so that nothing moves when the question is solved. */
function subjectVisuals(question: Question): Visual[] {
  const { subject, type } = question;
  if (type === 'missing-letter') return [gapVisual(question, false), gapVisual(question, true)];
  if (isArrangement(question)) return [{ ...subject, label: subject?.label ?? writtenWith(question) }];
  return isVisible(subject) ? [subject] : [];
}

/** Tries the card at many sizes, over the answers and beside them, and keeps what draws the smallest thing largest. */
export function layOutQuestion(question: Question, { width, height }: Room): QuestionLayout {
  const visuals = subjectVisuals(question);
  const split = (beside: boolean, share: number): QuestionLayout & { worth: number } => {
    const cardWidth = beside ? Math.max(LEAST_CARD.width, Math.floor(width * share)) : width;
    const answers = layOutAnswers(
      question,
      beside
        ? { width: width - cardWidth - PART_GAP, height }
        : { width, height: height - Math.max(LEAST_CARD.height, Math.floor(height * share)) - PART_GAP },
    );
    const tallest = Math.floor(width * (visuals.length ? 1.2 : 0.8));
    const card = { width: cardWidth, height: beside ? height : Math.min(tallest, height - answers.height - PART_GAP) };
    const inside = insideCard(card);
    const under = { ...inside, height: inside.height - TOUCH };
    const subject = question.type === 'classify' ? draggedTile(under) : under;
    const shown = visuals.length
      ? Math.min(
          subject.height < TOUCH ? 0 : Infinity,
          ...visuals.map((visual) => subjectScale(question, visual, subject)),
        )
      : scaleOf({ label: confirmationOf(question) }, inside);
    const scale = Math.min(shown, answers.scale);
    // A card that is only listened to needs just enough room to write the word afterwards.
    const worth = scale < 1 ? scale : visuals.length ? scale + (shown + answers.scale) / 10 : answers.scale;
    return { beside, card, subject, answers, scale, worth };
  };
  const ways = width > height ? [false, true] : [false];
  return best(
    ways.flatMap((beside) => CARD_SHARES.map((share) => split(beside, share))),
    ({ worth }) => worth,
  );
}
