import { useEffect, useState } from 'react';
import { chime } from '../../audio/narrator';
import { labels } from '../../content/labels';
import type { TopicSummary } from '../../contracts/topic';
import { feedback } from '../../hooks/feedback';
import { usePageSay } from '../../hooks/usePageSay';
import { invitesToExercise, milestone, type Milestone } from '../../rules/rings';
import { getProgress, markCelebrated, markSeen } from '../../state/progress';

interface Moment {
  cheer: Milestone | null;
  /** The child is being asked to try the exercise. */
  inviting: boolean;
}

const QUIET: Moment = { cheer: null, inviting: false };
const MOMENT_MS = 4000;

/** Saves each card that is seen, and cheers or invites when a new one earns it. Both wait for the card's word. */
export function useMilestones(topic: TopicSummary): Moment & { onSeen: (itemId: string) => void } {
  const [moment, setMoment] = useState(QUIET);
  const say = usePageSay(topic.id);
  useEffect(() => {
    if (moment === QUIET) return;
    const timer = setTimeout(() => setMoment(QUIET), MOMENT_MS);
    return () => clearTimeout(timer);
  }, [moment]);

  const onSeen = (itemId: string): void => {
    if (getProgress().seen[itemId]) return;
    markSeen(itemId);
    const { seen, celebrated } = getProgress();
    const cheer = milestone(topic.itemIds, seen, Boolean(celebrated[topic.id]));
    const inviting = invitesToExercise(topic.itemIds, seen);
    if (cheer === 'tenth') chime('cheer');
    if (cheer === 'topic') {
      markCelebrated(topic.id);
      feedback('finish');
    }
    if (inviting) say([...(cheer === 'topic' ? [labels.cards.finished] : []), labels.cards.invite], { wait: true });
    if (cheer || inviting) setMoment({ cheer, inviting });
  };
  return { ...moment, onSeen };
}
