import { useEffect, useState } from 'react';
import { chime, say } from '../../audio/narrator';
import { labels } from '../../content/labels';
import type { TopicSummary } from '../../contracts/topic';
import { milestone, type Milestone } from '../../rules/rings';
import { getProgress, markCelebrated, markSeen } from '../../state/progress';
import { feedback } from '../../hooks/feedback';
import { useInFront } from '../../hooks/useInFront';

const SEEN_AFTER_MS = 1000;
const CHEER_MS: Record<Milestone, number> = { tenth: 1500, topic: 4000 };

/** Marks the settled card seen after one unbroken second, and returns the milestone being cheered, if any. */
export function useSeenTimer(topic: TopicSummary, settledId: string | null): Milestone | null {
  const inFront = useInFront();
  const [cheer, setCheer] = useState<Milestone | null>(null);

  useEffect(() => {
    if (!inFront || settledId === null || getProgress().seen[settledId]) return;
    const timer = setTimeout(() => {
      markSeen(settledId);
      const { seen, celebrated } = getProgress();
      const earned = milestone(topic.itemIds, seen, Boolean(celebrated[topic.id]));
      if (earned === 'topic') markCelebrated(topic.id);
      if (earned) setCheer(earned);
    }, SEEN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [inFront, settledId, topic]);

  useEffect(() => {
    if (!cheer) return;
    if (cheer === 'tenth') chime('cheer');
    else {
      feedback('finish');
      say(labels.cards.finished, { wait: true });
    }
    const timer = setTimeout(() => setCheer(null), CHEER_MS[cheer]);
    return () => clearTimeout(timer);
  }, [cheer]);

  return cheer;
}
