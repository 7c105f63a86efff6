import type { GateRecord } from '../contracts/records';
import { afterWrongAnswer, CLEAR_GATE, lockLeftByClock, type GateQuestion } from '../rules/gate';
import { persistence } from './savedData';
import { useSaved } from './store';

/** When each lock ends on the monotonic clock, which setting the time of day can't move. */
const deadlines = new WeakMap<GateRecord, number>();

export function lockLeftMs(): number {
  const { gate } = useSaved.getState();
  const deadline = Math.min(deadlines.get(gate) ?? Infinity, performance.now() + lockLeftByClock(gate, Date.now()));
  deadlines.set(gate, deadline);
  return Math.max(0, deadline - performance.now());
}

/** Says whether the gate opened. */
export function answerGate({ factors: [a, b] }: GateQuestion, choice: number): boolean {
  if (lockLeftMs() > 0) return false;
  const right = choice === a * b;
  const now = Date.now();
  persistence().change({ kind: 'gate' }, (gate) => (right ? CLEAR_GATE : afterWrongAnswer(gate, now)));
  // Fixes the deadline of a lock that has just begun.
  lockLeftMs();
  useSaved.setState({ gateOpen: right });
  return right;
}

export function closeGate(): void {
  useSaved.setState({ gateOpen: false });
}

export function useGateOpen(): boolean {
  return useSaved((state) => state.gateOpen);
}
