import type { JSX } from 'react';
import { labels } from '../../content/labels';
import { useRoundClock } from './useRoundClock';
import { ROUND_SECONDS } from '../../rules/gameRound';
import { ProgressBar } from '../ProgressBar';

/** Holds the clock, so that its ticks redraw nothing else. */
export function TimeBar({ onEnd }: { onEnd: () => void }): JSX.Element {
  const seconds = useRoundClock(onEnd);
  return <ProgressBar testID="game-time" label={labels.games.time} value={seconds} max={ROUND_SECONDS} />;
}
