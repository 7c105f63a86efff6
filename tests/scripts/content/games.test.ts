/** @jest-environment node */
import { checkGames } from '../../../scripts/content/games';
import { compose } from '../../../scripts/pictures/compose';
import { GAMES, gameById } from '../../../src/content/games';
import { TOPICS, itemsOf } from '../../../src/content/topics';
import { poolOf } from '../../../src/rules/gameTurns';

const topics = TOPICS.map((topic) => ({ ...topic, items: itemsOf(topic.id) })) as never;
const problemsOf = (changes) => checkGames([{ ...gameById('balloons'), ...changes }], topics);

test.each(['arab-countries', 'currencies', 'places', 'jobs', 'no-such-topic'])('%s is refused as a pool', (topicId) => {
  expect(problemsOf({ poolTopicIds: [topicId] })).toContainEqual(
    expect.stringContaining(`"${topicId}" is not a topic`),
  );
});

test('an unknown item and a pool too small to choose from are named', () => {
  expect(problemsOf({ only: { alphabet: ['baa', 'no-such-letter'] } })).toEqual([
    'content/games.json: balloons: "no-such-letter" is not an item of its pools',
    'content/games.json: balloons: "baa" has too few unlike items to stand beside',
  ]);
});

test.each(GAMES)('nothing that $id aims at is drawn with a flag or a thing of worship', (game) => {
  const items = game.poolTopicIds.flatMap((topicId) => poolOf(game, topicId, itemsOf));
  const shown = items.filter(({ letter, number }) => !letter && number === undefined);
  const parts = shown.flatMap(({ image }) => [image, ...compose(image).uses]);
  expect(parts.filter((name) => /flag|mosque|kaaba|quran|pray|islam/.test(name))).toEqual([]);
});

test('each paint is the colour of its word card', () => {
  const game = gameById('body');
  for (const { id, image } of poolOf(game, 'colours', itemsOf)) {
    expect(compose(image).svg.toUpperCase()).toContain(`FILL="${game.paints![id]}"`);
  }
});

test('the pot takes only listed foods, so that a new word never falls into it', () => {
  const { poolTopicIds, only } = gameById('kitchen');
  expect(new Set(poolTopicIds)).toEqual(new Set(['vegetables', 'foods']));
  expect(new Set(Object.keys(only!))).toEqual(new Set(poolTopicIds));
});
