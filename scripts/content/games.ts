import * as v from 'valibot';
import { gameSchema, type Game } from '../../src/contracts/game';
import type { Topic } from '../../src/contracts/topic';
import { poolOf, turnFor, type ItemsOf, type TurnSource } from '../../src/rules/gameTurns';
import { loadConfusedSounds } from './confusedSounds';
import { readContent } from './read';

const FILE = 'content/games.json';

/** A topic joins this list only once somebody has made sure that it holds no flag, person or sacred thing. */
const FIT_FOR_TARGETS = [
  'alphabet',
  'numbers',
  'fruits',
  'vegetables',
  'foods',
  'animals',
  'transport',
  'colours',
  'body-parts',
  'clothes',
];

function gameProblems(game: Game, { itemsOf, confusedSounds }: TurnSource): string[] {
  const pools = [...new Set(game.poolTopicIds)].map((topicId) => ({ topicId, items: poolOf(game, topicId, itemsOf) }));
  const inPools = pools.flatMap(({ items }) => items.map(({ id }) => id));
  const named = [
    ...Object.values(game.only ?? {}).flat(),
    ...Object.keys(game.paints ?? {}),
    ...(game.figures ?? []).flatMap(({ regions }) => regions.map(({ id }) => id)),
  ];
  return [
    ...pools
      .filter(({ topicId, items }) => !FIT_FOR_TARGETS.includes(topicId) || !items.length)
      .map(({ topicId }) => `poolTopicIds: "${topicId}" is not a topic that targets may come from`),
    ...[...new Set(named)].filter((id) => !inPools.includes(id)).map((id) => `"${id}" is not an item of its pools`),
    ...pools.flatMap(({ items }) =>
      items
        .filter((item) => turnFor(game, item, items, confusedSounds).choices.length < game.choices)
        .map(({ id }) => `"${id}" has too few unlike items to stand beside`),
    ),
  ];
}

export function checkGames(games: Game[], topics: Topic[]): string[] {
  const itemsOf: ItemsOf = (topicId) => topics.find(({ id }) => id === topicId)?.items ?? [];
  const source = { itemsOf, confusedSounds: loadConfusedSounds([]) };
  return games.flatMap((game) => gameProblems(game, source).map((problem) => `${FILE}: ${game.id}: ${problem}`));
}

export function loadGames(topics: Topic[], problems: string[]): Game[] {
  const games = readContent(FILE, v.array(gameSchema), problems) ?? [];
  problems.push(...checkGames(games, topics));
  return games;
}
