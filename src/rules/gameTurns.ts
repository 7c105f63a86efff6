import type { Visual } from '../contracts/visual';
import type { Figure, Game } from '../contracts/game';
import type { Progress } from '../contracts/records';
import type { Item } from '../contracts/topic';
import { visualOf } from './cards';
import { soundAlike, type ConfusedSounds } from './confusedSounds';
import { MOST_TURNS } from './gameRound';
import { byEar, recordOf } from './memory';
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

export interface TurnSource {
  itemsOf: ItemsOf;
  confusedSounds: ConfusedSounds;
}

/** One in this many passes through a game's topics asks for things that the child has not met. */
const UNMET_EVERY = 6;

export function poolOf({ only }: Game, topicId: string, itemsOf: ItemsOf): Item[] {
  return itemsOf(topicId).filter(({ id }) => only?.[topicId]?.includes(id) ?? true);
}

/** A number is shown as its digits alone, since there is no time to count. */
export function gameVisual(item: Item): Visual {
  return item.number === undefined ? visualOf(item) : { number: item.number };
}

/** No choice looks like the target, and no two sound alike. Wrong choices are taken from `pool` in order. */
export function turnFor(game: Game, target: Item, pool: readonly Item[], confusedSounds: ConfusedSounds): Turn {
  const isIn = ({ regions }: Figure, item: Item): boolean => regions.some(({ id }) => id === item.id);
  const figure = game.figures?.find((candidate) => isIn(candidate, target));
  const choices = [target];
  for (const item of pool) {
    const wanted = (figure ? isIn(figure, item) : choices.length < game.choices) && !areAlike(item, target);
    if (wanted && !choices.some(({ wordAr }) => soundAlike(wordAr, item.wordAr, confusedSounds))) choices.push(item);
  }
  return { target, figure, choices };
}

/** A round's turns. Most targets are things that the child has met, each in its turn, and none comes twice running. */
export function dealTurns(
  game: Game,
  { itemsOf, confusedSounds }: TurnSource,
  { seen, memory }: Pick<Progress, 'seen' | 'memory'>,
  random: Random,
): Turn[] {
  const isMet = ({ id }: Item): boolean => Boolean(seen[id] ?? recordOf(memory, byEar(id)));
  const decks = Object.fromEntries(
    game.poolTopicIds.map((topicId) => {
      const pool = shuffled(poolOf(game, topicId, itemsOf), random);
      return [topicId, { pool, met: pool.filter(isMet), unmet: pool.filter((item) => !isMet(item)) }];
    }),
  );
  const all = game.poolTopicIds.map((topicId) => decks[topicId]);
  // A colour must come before the thing that it paints, so that game leaves no topic out.
  const familiar = all.filter(({ met }) => met.length || game.paints);

  const turns: Turn[] = [];
  for (let pass = 1; turns.length < MOST_TURNS; pass++) {
    const explores = pass % UNMET_EVERY === 0 || !familiar.length;
    for (const { pool, met, unmet } of explores ? all : familiar) {
      const [wanted, spare] = explores ? [unmet, met] : [met, unmet];
      const deck = wanted.length && wanted[0] !== turns.at(-1)?.target ? wanted : spare;
      const target = deck.shift() as Item;
      deck.push(target);
      const turn = turnFor(game, target, shuffled(pool, random), confusedSounds);
      turns.push({ ...turn, choices: shuffled(turn.choices, random) });
    }
  }
  return turns;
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
