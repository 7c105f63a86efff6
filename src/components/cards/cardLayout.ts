import type { Room } from '../../contracts/activity';
import type { Item } from '../../contracts/topic';
import { TOUCH, space } from '../../theme';
import { LEAST_TAUGHT_SIZE } from '../visualLayout';
import { LEAST_PICTURE, fittingSize, textBox, type TextBox } from '../textBox';

interface CardTexts {
  word: TextBox;
  also?: TextBox;
  sentence?: TextBox;
}

export interface WordCardLayout extends CardTexts {
  /** The picture stands beside the words, and not over them. */
  beside: boolean;
  stage: Room;
  /** The height of the whole. */
  needs: number;
}

export interface LetterCardLayout {
  stage: Room;
  words: Room;
  forms: Room;
  needs: number;
}

/** Still larger than a sentence. */
const LEAST_WORD = 30;
/** Tried in turn. */
const WORD_SIZES = [104, 88, 76, 66, 58, 50, 44, 38, 33, LEAST_WORD];
/** Up to this size a word may take room from the picture. Past it, the texts keep to their share of the card. */
const [AMPLE_WORD, TEXT_SHARE] = [44, 0.46];
/** Four forms, each large enough to tap. */
const FORMS_WIDTH = 4 * TOUCH + 3 * space.xs;
const LETTER_WORDS_WIDTH = 2 * TOUCH + 80;

const heightOf = ({ word, also, sentence }: CardTexts): number =>
  word.height + (also?.height ?? 0) + (sentence?.height ?? 0);

/** The largest word that leaves the picture its share. `textScale` is the system's, which the small texts follow. */
export function wordCardLayout(item: Item, { width, height }: Room, textScale = 1): WordCardLayout {
  const beside = width > 1.6 * height;
  const stageWidth = beside ? Math.max(LEAST_PICTURE, Math.floor(Math.min(width * 0.42, height * 1.2))) : width;
  const textWidth = beside ? width - stageWidth : width;
  const choices = WORD_SIZES.map((most): CardTexts => {
    const size = Math.min(most, Math.max(LEAST_WORD, fittingSize(item.wordAr, textWidth)));
    const small = Math.floor(Math.min(size * 0.9, Math.max(LEAST_TAUGHT_SIZE, size * 0.36) * textScale));
    const boxOf = (text?: string): TextBox | undefined => (text ? textBox(text, small, textWidth) : undefined);
    // Only the smallest word gives up the blank that keeps a tall mark, as on أُ, clear of the picture.
    const word = textBox(item.wordAr, size, textWidth, size === LEAST_WORD);
    return { word, also: boxOf(item.alsoAr), sentence: boxOf(item.sentenceAr) };
  });
  const roomFor = ({ word }: CardTexts): number =>
    beside ? height - space.md : word.size > AMPLE_WORD ? height * TEXT_SHARE : height - LEAST_PICTURE;
  const least = Math.min(...choices.map(heightOf));
  const [texts] = choices.filter((choice) => heightOf(choice) <= Math.max(roomFor(choice), least));
  const stage = { width: stageWidth, height: Math.max(LEAST_PICTURE, beside ? height : height - heightOf(texts)) };
  const needs = beside ? Math.max(stage.height, heightOf(texts)) : stage.height + heightOf(texts);
  return { ...texts, beside, stage, needs };
}

/** Under the letter come its words and then its forms, or both in one row where the card is wide and short. */
export function letterCardLayout({ width, height }: Room): LetterCardLayout {
  const inOneRow = width > 1.6 * height && width >= FORMS_WIDTH + LETTER_WORDS_WIDTH;
  const row = Math.max(TOUCH, Math.floor(height * (inOneRow ? 0.28 : 0.21)));
  const forms = { width: inOneRow ? Math.max(FORMS_WIDTH, Math.floor(width / 2)) : width, height: row };
  const words = { width: inOneRow ? width - forms.width : width, height: row + 12 };
  const under = words.height + (inOneRow ? 0 : row);
  const stage = { width, height: Math.max(LEAST_PICTURE, height - under) };
  return { stage, words, forms, needs: stage.height + under };
}

/** The side of a picture on a stage, with a margin where there is room for one. */
export function pictureOn({ width, height }: Room): number {
  return Math.max(LEAST_PICTURE, Math.min(width, height) - space.lg);
}
