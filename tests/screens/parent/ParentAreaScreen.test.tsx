import { fireEvent, screen } from '@testing-library/react-native';
import { itemsOf } from '../../../src/content/topics';
import { ParentAreaScreen } from '../../../src/screens/parent/ParentAreaScreen';
import { useSaved } from '../../../src/state/store';
import { createMemoryStore } from '../../support/memoryStore';
import { openScreens } from '../../support/app';
import { format1 } from '../../support/format1';
import { restart, startWithChild } from '../../support/savedData';
import { speaker } from '../../support/speaker';

const press = (testID: string) => fireEvent.press(screen.getByTestId(testID));

beforeEach(async () => {
  await startWithChild();
  await restart(createMemoryStore(format1));
  await openScreens({ ParentArea: ParentAreaScreen });
});

it('shows each child their own figures', () => {
  expect(screen.getByTestId('parent-stars')).toHaveTextContent(/8$/);
  fireEvent.press(screen.getAllByTestId('parent-child')[1]);
  expect(screen.getByTestId('parent-stars')).toHaveTextContent(/3$/);
  expect(screen.getByTestId('parent-minutes')).toHaveTextContent('0');
});

it('says a word to practise at the chosen speed, and nothing with the sound off', () => {
  const banana = itemsOf('fruits').find(({ id }) => id === 'banana')!;
  press('speed-1.2');
  press('practise-banana');
  expect([speaker.played.at(-1), speaker.rates.at(-1)]).toEqual([banana.wordAr, 1.2]);

  press('sound-false');
  speaker.reset();
  press('practise-banana');
  expect(speaker.played).toEqual([]);
});

it('shows the crash log, and clears it when switched off', () => {
  expect(screen.getByText(/x is not a function/)).toBeTruthy();
  press('crashes-false');
  expect(useSaved.getState().crashes).toEqual([]);
});
