import { withUnlistedWords, wordOrderProblems } from '../../../scripts/content/wordOrder';

const topicOf = (id, itemIds) => ({ id, items: [...itemIds].map((itemId) => ({ id: itemId })) });
const topics = [topicOf('first', 'abcdefgh'), topicOf('second', 'xy'), topicOf('third', 'z')];

test("unlisted words follow their topic's last set, five at a time", () => {
  const order = withUnlistedWords([['a'], ['x'], ['b'], ['y']], topics);
  expect(order.map((set) => set.join(''))).toEqual(['a', 'x', 'b', 'cdefg', 'h', 'y', 'z']);
});

test.each([
  [[['a', 'q']], '#1: "q" is not a word of any topic'],
  [[['a'], ['a']], '#2: "a" is listed twice'],
  [[['a', 'x']], '#1: "x" is not in the topic of "a"'],
])('%j is refused', (sets, problem) => {
  expect(wordOrderProblems(sets, topics)).toEqual([`content/word-order.json: sets > ${problem}`]);
});
