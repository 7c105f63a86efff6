import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { labels } from '../../src/content/labels';
import { itemsOf } from '../../src/content/topics';
import { WordCardsScreen } from '../../src/screens/topics/WordCardsScreen';
import { getProgress, markSeen } from '../../src/state/progress';
import { changeSettings } from '../../src/state/settings';
import { openScreens, wait } from '../support/app';
import { moveAppTo } from '../support/appState';
import { startWithChild } from '../support/savedData';
import { speaker } from '../support/speaker';

const fruits = itemsOf('fruits');
const open = (topicId) => openScreens({ WordCards: WordCardsScreen }, { topicId });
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
  expect(speaker.playing).toBeUndefined();
  settle(fruits[0]);
  await wait(999);
  expect(seen()).toEqual([]);
  await wait(1);
  expect(seen()).toEqual(['apple']);
});

test("the next card's clip is readied, but not played, while this one speaks", async () => {
  await open('fruits');
  await wait(500);
  expect([speaker.cued, speaker.played]).toEqual([fruits[1].wordAr, [fruits[0].wordAr]]);
});

test('a late report of the card that was left does not undo an arrow', async () => {
  await open('fruits');
  press('card-next');
  settle(fruits[0]);
  expect(speaker.playing).toBe(fruits[1].wordAr);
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
  expect([speaker.playing, seen()]).toEqual([undefined, ['apple']]);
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
  await open('fruits');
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

test('finishing a topic is celebrated once', async () => {
  fruits.slice(0, -1).forEach(({ id }) => markSeen(id));
  await open('fruits');
  await wait(1000);
  expect(screen.getByTestId('topic-finished')).toBeTruthy();
  screen.unmount();
  await open('fruits');
  await wait(1000);
  expect(screen.queryByTestId('topic-finished')).toBeNull();
});
