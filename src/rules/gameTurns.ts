import type { Face } from '../contracts/face';
import type { Figure, Game } from '../contracts/game';
import type { Item } from '../contracts/topic';
import { faceOf } from './cards';
import { areAlike } from './quiz';
import { shuffled, type Random } from './random';

export interface Turn {
  target: Item;
  /** The target is among them. */
  choices: Item[];
  /** The picture that the choices are regions of. */
  figure?: Figure;
}

export type ItemsOf = (topicId: string) => readonly Item[];

export function poolOf({ only }: Game, topicId: string, itemsOf: ItemsOf): Item[] {
  return itemsOf(topicId).filter(({ id }) => only?.[topicId]?.includes(id) ?? true);
}

/** A number is shown as its digits alone, since there is no time to count. */
export function gameFace(item: Item): Face {
  return item.number === undefined ? faceOf(item) : { number: item.number };
}

export function turnFor(game: Game, target: Item, pool: readonly Item[], random: Random): Turn {
  const isIn = ({ regions }: Figure, item: Item): boolean => regions.some(({ id }) => id === item.id);
  const figure = game.figures?.find((candidate) => isIn(candidate, target));
  const others = pool.filter((item) => !areAlike(item, target));
  const distractors = figure
    ? others.filter((item) => isIn(figure, item))
    : shuffled(others, random).slice(0, game.choices - 1);
  return { target, figure, choices: shuffled([target, ...distractors], random) };
}

/** Every item of a pool is asked before any is asked again, and none twice running. */
export function dealTurns(game: Game, itemsOf: ItemsOf, count: number, random: Random): Turn[] {
  const decks = new Map(game.poolTopicIds.map((id) => [id, shuffled(poolOf(game, id, itemsOf), random)]));
  return Array.from({ length: count }, (_, index) => {
    const deck = decks.get(game.poolTopicIds[index % game.poolTopicIds.length]) as Item[];
    const target = deck.shift() as Item;
    deck.push(target);
    return turnFor(game, target, deck, random);
  });
}

export interface Colouring {
  /** The colour that was chosen last. */
  brush?: Item;
  /** Region id to the paint on it. */
  fills: Record<string, string | undefined>;
}

/** A solved colour goes on the brush, and from there on to the regions solved after it. */
export function colouringAfter(solved: readonly Turn[], paints: Game['paints'] = {}): Colouring {
  const colouring: Colouring = { fills: {} };
  for (const { target } of solved) {
    if (paints[target.id]) colouring.brush = target;
    else if (colouring.brush) colouring.fills[target.id] = paints[colouring.brush.id];
  }
  return colouring;
}

export function isColouring({ regions }: Figure): boolean {
  return regions.some(({ outline }) => outline);
}
