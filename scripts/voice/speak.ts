import { SILENCE, joined, levelled, ms, silence, trimmed } from '../sounds/wave';
import type { Wave } from '../sounds/wave';
import { lengthOf } from './segments';
import type { PhrasePlan } from './segments';
import { shaped } from './shape';

/** Gives a phrase's unshaped sound, with `MARGIN` samples on each side. */
export type Model = (plan: PhrasePlan) => Promise<Wave>;

/** Milliseconds of silence after a phrase, by the sign that closes it. */
const PAUSES: Record<string, number> = { '،': 320, '؛': 320, ':': 380 };
const FULL_STOP_PAUSE = 520;

function pauseAfter({ close }: PhrasePlan): number {
  return PAUSES[close] ?? FULL_STOP_PAUSE;
}

/** About how many samples `speak` gives. */
export function plannedLength(phrases: PhrasePlan[]): number {
  const parts = phrases.flatMap((plan) => [lengthOf(plan), ms(pauseAfter(plan))]);
  return parts.slice(0, -1).reduce((sum, length) => sum + length);
}

/** Plans to samples: the one function that a better voice would replace. */
export async function speak(phrases: PhrasePlan[], model: Model): Promise<Wave> {
  const parts: Wave[] = [];
  for (const plan of phrases) {
    const phrase = trimmed(levelled(shaped(await model(plan), plan)), 2 * SILENCE);
    parts.push(phrase, silence(pauseAfter(plan)));
  }
  return joined([...parts.slice(0, -1), silence(40)]);
}
