import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';
import { stripMarks } from '../../src/arabic/marks';
import { say } from '../../src/audio/narrator';
import { SingleCard } from '../../src/components/cards/SingleCard';
import { labels } from '../../src/content/labels';
import { itemById, itemsOf, topicOfItem } from '../../src/content/topics';
import { WordCardsScreen } from '../../src/screens/topics/WordCardsScreen';
import { getProgress, keepPlace, markSeen } from '../../src/state/progress';
import { changeSettings } from '../../src/state/settings';
import { tints } from '../../src/theme';
import { openScreens, wait } from '../support/app';
import { moveAppTo } from '../support/appState';
import { startWithChild } from '../support/savedData';
import { speaker } from '../support/speaker';

const fruits = itemsOf('fruits');
const open = (topicId) => openScreens({ WordCards: WordCardsScreen }, { topicId });
function openOn(itemId: string) {
  keepPlace(topicOfItem(itemId).id, itemId);
  return open(topicOfItem(itemId).id);
}
const press = (testId) => fireEvent.press(screen.getByTestId(testId));
const seen = () => Object.keys(getProgress().seen);
const endClip = (ending?) => act(() => speaker.end(ending));
const settle = (item) =>
  fireEvent(screen.UNSAFE_getByType(FlatList), 'viewableItemsChanged', { viewableItems: item ? [{ item }] : [] });

beforeEach(async () => {
  jest.useRealTimers();
  await startWithChild();
  jest.useFakeTimers();
});

test('a card speaks when shown, and is seen after one unbroken second', async () => {
  await open('fruits');
  expect(speaker.played).toEqual([fruits[0].wordAr]);
  await wait(900);
  settle(null);
  settle(fruits[0]);
  expect(speaker.played).toEqual([fruits[0].wordAr]);
  await wait(999);
  expect(seen()).toEqual([]);
  await wait(1);
  expect(seen()).toEqual([fruits[0].id]);
});

test('the clips of the cards on each side are readied, but not played, while this one speaks', async () => {
  await open('fruits');
  await wait(500);
  expect([speaker.cued, speaker.played]).toEqual([[fruits[1].wordAr], [fruits[0].wordAr]]);
  press('card-next');
  await wait(500);
  expect(speaker.cued.slice(1)).toEqual([fruits[0].wordAr, fruits[2].wordAr]);
});

test('a late report of the card that was left does not undo an arrow', async () => {
  await open('fruits');
  press('card-next');
  settle(fruits[0]);
  expect(speaker.playing).toBe(fruits[1].wordAr);
});

test('a list that Android lays out on its first card goes back to where the child left', async () => {
  const scroll = jest.spyOn(FlatList.prototype, 'scrollToIndex');
  await openOn(fruits[4].id);
  // Jest is not right to left, so the pages are reversed.
  settle(fruits[9]);
  expect(scroll).toHaveBeenLastCalledWith({ index: 5, animated: false });
  expect(speaker.played).toEqual([fruits[4].wordAr]);
});

test('time in the background does not count', async () => {
  await open('fruits');
  await wait(500);
  moveAppTo('background');
  await wait(5000);
  moveAppTo('active');
  await wait(600);
  expect(seen()).toEqual([]);
});

test('with sound off a card shows the muted icon and still counts', async () => {
  changeSettings({ soundOn: false });
  await open('fruits');
  await wait(1000);
  expect([speaker.playing, seen()]).toEqual([undefined, [fruits[0].id]]);
  expect(screen.getByTestId('card-listen')).toHaveAccessibleName(labels.app.muted);
});

test('a missing clip leaves the word showing, with the muted icon', async () => {
  await open('vegetables');
  expect(screen.getByTestId('card-listen')).toHaveAccessibleName(labels.app.listen);
  endClip('failed');
  expect(screen.getByTestId('card-listen')).toHaveAccessibleName(labels.app.muted);
  expect(screen.getByTestId('card-word')).toHaveTextContent(itemsOf('vegetables')[0].wordAr);
});

test('the slow button lights each syllable as it sounds, then says the word', async () => {
  await openOn('apple');
  press('card-slowly');
  const steps = [];
  while (speaker.playing) {
    const lit = screen.getByTestId('card-word').children.find((child) => typeof child !== 'string');
    steps.push([speaker.playing, lit?.props.children.replaceAll('\u200D', '')]);
    endClip();
  }
  const expected = [
    ['تُفْ', 'تُفَّ'],
    ['فَا', 'فَّا'],
    ['حَهْ', 'حَة'],
    ['تُفَّاحَة', undefined],
  ];
  expect(steps).toEqual(expected.map((step) => step.map((text) => text?.normalize('NFC'))));
});

test('an animal is heard before its word', async () => {
  const [{ extraSound, wordAr }] = itemsOf('animal-sounds');
  await open('animal-sounds');
  endClip();
  expect(speaker.played).toEqual([`animal-${extraSound}`, wordAr]);
});

test('a letter gives its name, its sound and its example, and shows four forms', async () => {
  markSeen('alif');
  await open('alphabet');
  endClip();
  endClip();
  expect(speaker.played).toEqual(['بَاء', 'بَ', 'بَطَّة'.normalize('NFC')]);
  expect(screen.getByTestId('letter-forms')).toHaveTextContent('ببــبــب');
});

test('the tenth new card is cheered without stopping its word', async () => {
  itemsOf('animals')
    .slice(0, 9)
    .forEach(({ id }) => markSeen(id));
  await open('animals');
  await wait(1000);
  expect(screen.getByTestId('cheer')).toBeTruthy();
  expect([speaker.effects, speaker.playing]).toEqual([['effect-cheer'], itemsOf('animals')[9].wordAr]);
});

test('finishing a topic is celebrated once, after its last word', async () => {
  fruits.slice(0, -1).forEach(({ id }) => markSeen(id));
  await open('fruits');
  await wait(1000);
  expect(screen.getByTestId('topic-finished')).toBeTruthy();
  while (speaker.playing) endClip();
  expect(speaker.played).toEqual([fruits[9].wordAr, labels.cards.finished, labels.cards.invite]);
  screen.unmount();
  await open('fruits');
  await wait(1000);
  expect(screen.queryByTestId('topic-finished')).toBeNull();
});

test('a word with a rude syllable is said slowly and whole', async () => {
  await openOn('couscous');
  speaker.reset();
  press('card-slowly');
  while (speaker.playing) endClip();
  expect([speaker.played, speaker.rates]).toEqual([[itemById('couscous').wordAr], [0.6]]);
});

test('the first card does not wait for the name of its topic', async () => {
  const Tile = ({ navigation }) => (
    <Text testID="tile" onPress={() => navigation.navigate('WordCards', { topicId: 'fruits' })} />
  );
  await openScreens({ Tile, WordCards: WordCardsScreen });
  say('title');
  press('tile');
  expect(speaker.playing).toBe(fruits[0].wordAr);
});

test('a sentence has its word lit, and is said only on a tap', async () => {
  const { wordAr, sentenceAr } = itemById('apple');
  await openOn('apple');
  endClip();
  expect(speaker.played).toEqual([wordAr]);
  const lit = screen.getByTestId('card-sentence').children.find((child) => typeof child !== 'string');
  expect(stripMarks(lit.props.children)).toMatch(/^\S*تفاح\S*$/);
  press('card-sentence');
  expect(speaker.playing).toBe(sentenceAr);
});

test('speech that a tap started stops in the background', async () => {
  await open('fruits');
  fireEvent.press(screen.getByLabelText(topicOfItem('apple').titleAr));
  expect(speaker.playing).toBe(topicOfItem('apple').titleAr);
  moveAppTo('background');
  expect(speaker.playing).toBeUndefined();
});

test.each([
  ['hijri-months', true],
  ['animals', false],
])('the overview of %s shows its words: %s', async (topicId, shown) => {
  await open(topicId);
  press('card-overview');
  expect(Boolean(screen.queryByText(itemsOf(topicId)[0].wordAr))).toBe(shown);
});

test('a single card says its word and then its sentence, reports, and saves nothing', async () => {
  const [item, onSeen, onNext] = [itemById('apple'), jest.fn(), jest.fn()];
  const card = { item, onSeen, onNext, tint: tints.home, width: 358, height: 700, nextTestID: 'next' };
  await openScreens({ Card: () => <SingleCard {...card} /> });
  endClip();
  await wait(1000);
  press('next');
  expect(speaker.played).toEqual([item.wordAr, item.sentenceAr]);
  expect([onSeen.mock.calls, onNext.mock.calls, seen()]).toEqual([[['apple']], [[]], []]);
});
