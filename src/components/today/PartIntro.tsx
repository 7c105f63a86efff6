import { useEffect, useEffectEvent, useState, type JSX } from 'react';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import type { Part } from '../../contracts/today';
import { useAutoSay } from '../../hooks/useAutoSay';
import { useInFront } from '../../hooks/useInFront';
import { useTapShield } from '../../hooks/useTapShield';
import { IconButton } from '../IconButton';
import { ChickStage } from './ChickStage';

interface PartIntroProps extends Room {
  part: Part;
  /** It is the first thing that the child sees. */
  greets: boolean;
  onEnd: () => void;
}

const PAUSE_MS = 900;

/** The chick says what comes next, and the lesson then moves on by itself. */
export function PartIntro({ part, greets, onEnd, ...room }: PartIntroProps): JSX.Element {
  const inFront = useInFront();
  const clips = [...(greets ? [labels.today.hello] : []), labels.today[part]];
  const [clip, setClip] = useState<number | null>(0);
  useAutoSay(part, clips, setClip);
  useTapShield();
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (clip !== null || !inFront) return;
    const timer = setTimeout(() => end(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [clip, inFront]);

  const greeting = greets && clip === 0;
  return (
    <ChickStage
      {...room}
      testID="today-intro"
      pose={greeting ? 'wave' : part}
      text={greeting ? labels.today.hello : labels.today[part]}
    >
      <IconButton testID="today-next" icon="next" label={labels.app.next} size={80} onPress={onEnd} />
    </ChickStage>
  );
}
