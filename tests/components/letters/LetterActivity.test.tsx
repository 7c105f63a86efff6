import { fireEvent, screen } from '@testing-library/react-native';
import { LetterActivity } from '../../../src/components/letters/LetterActivity';
import { SLIDE_MS } from '../../../src/components/letters/useBlending';
import { labels } from '../../../src/content/labels';
import type { LetterTask } from '../../../src/contracts/letterPath';
import { hearOut, openScreens, wait } from '../../support/app';
import { startWithChild } from '../../support/savedData';

const FISH: LetterTask = { type: 'blend', itemId: 'fish' };
const onEnd = jest.fn();
const open = (task: LetterTask) =>
  openScreens({
    Today: () => <LetterActivity task={task} width={358} height={700} onTrace={jest.fn()} onEnd={onEnd} />,
  });
const touch = (at: number) => fireEvent.press(screen.getAllByTestId('syllable')[at]);

beforeEach(async () => {
  await startWithChild();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a word joins only once its syllables are read from the right, and then shows its picture', async () => {
  await open(FISH);
  expect(hearOut()).toEqual([labels.letters.blend]);
  [2, 1, 0].forEach(touch);
  expect(hearOut()).toEqual(['كَهْ', 'مَ', 'سَ']);
  await wait(SLIDE_MS);
  expect(screen.queryByTestId(/^(blended|blend-picture|today-next)$/)).toBeNull();

  [1, 2].forEach(touch);
  hearOut();
  await wait(SLIDE_MS);
  expect(hearOut()).toEqual(['سَمَكَة']);
  expect(screen.getByTestId('blend-picture')).toBeOnTheScreen();

  fireEvent.press(screen.getByTestId('blend-again'));
  expect(screen.getAllByTestId('syllable')).toHaveLength(3);
  fireEvent.press(screen.getByTestId('today-next'));
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a child who touches nothing is shown لَا forming all the same', async () => {
  await open({ type: 'stretch', letterId: 'laam', vowel: 'aa' });
  const heard: string[] = [];
  for (let turn = 0; turn < 4; turn++) {
    heard.push(...hearOut());
    await wait(5000);
  }
  expect(heard).toEqual([labels.letters.stretch, 'لَ', 'أَلِف', 'لَا', labels.letters.lamAlif, 'لَا']);
  expect(screen.getByTestId('today-next')).toBeOnTheScreen();
});

test('two confused letters are named side by side, and then a word of each', async () => {
  await open({ type: 'compare', letterId: 'noon', otherId: 'baa' });
  expect(hearOut()).toEqual([labels.letters.compare, 'بَاء', 'نُون']);
  fireEvent.press(screen.getByTestId('today-next'));
  expect(hearOut()).toEqual([labels.letters.compareWords, 'بَطَّة', 'نَحْلَة']);
});
