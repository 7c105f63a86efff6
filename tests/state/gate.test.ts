import type { GateQuestion } from '../../src/rules/gate';
import { answerGate, lockLeftMs } from '../../src/state/gate';
import { persistence, openSavedData } from '../../src/state/savedData';
import { useSaved } from '../../src/state/store';
import { createMemoryStore, type MemoryStore } from '../support/memoryStore';

const question: GateQuestion = { factors: [7, 3], choices: [14, 21, 28, 35] };
const answer = (...choices: number[]) => choices.map((choice) => answerGate(question, choice));
let store: MemoryStore;

async function relaunch() {
  await persistence().flush();
  await openSavedData(store);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await openSavedData((store = createMemoryStore()));
});

it('locks for 30 s after three wrong answers, across restarts, even to the right answer', async () => {
  answer(14, 28);
  await relaunch();
  answer(35);
  jest.advanceTimersByTime(10_000);
  await relaunch();
  expect(lockLeftMs()).toBe(20_000);
  jest.advanceTimersByTime(19_999);
  expect(answer(21)).toEqual([false]);
  jest.advanceTimersByTime(1);
  expect(answer(21)).toEqual([true]);
});

it('counts only wrong answers in a row', () => {
  answer(14, 14, 21, 14, 14);
  expect(lockLeftMs()).toBe(0);
});

it('is closed after a restart', async () => {
  answer(21);
  expect(useSaved.getState().gateOpen).toBe(true);
  await relaunch();
  expect(useSaved.getState().gateOpen).toBe(false);
});

it.each([-5000, -86_400_000, 5000, 86_400_000])('is not locked for longer when the clock moves by %d ms', (shift) => {
  answer(14, 14, 14);
  jest.advanceTimersByTime(20_000);
  jest.setSystemTime(Date.now() + shift);
  expect(lockLeftMs()).toBeLessThanOrEqual(10_000);
});

it('is not locked by a restart with the clock a year back', async () => {
  answer(14, 14, 14);
  jest.setSystemTime(Date.now() - 365 * 86_400_000);
  await relaunch();
  expect(lockLeftMs()).toBe(0);
});
