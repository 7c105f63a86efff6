import { useEffect, useEffectEvent, useState } from 'react';
import { say } from '../../audio/narrator';
import type { Question } from '../../contracts/exercise';
import { openingClips, questionClips } from '../../rules/questionSpeech';

/** The quiet before a child who does nothing is asked once more. */
const IDLE_MS = 6000;

interface Asking {
  clips: readonly string[];
  /** Lets whatever is being said end first. */
  wait?: boolean;
  isReminder?: boolean;
}

interface VoiceOptions {
  question: Question;
  promptHeard: boolean;
  /** The question is unsolved and in front of the child. */
  open: boolean;
  /** The last clip of an asking has had its turn. */
  onAsked: () => void;
}

export interface QuestionVoice {
  speaking: boolean;
  /** The option that is being read out. */
  namedId?: string;
  ask: (clips: readonly string[]) => void;
}

/** Asks a question aloud, again if a touch cut it off, and once more if the child does nothing. */
export function useQuestionVoice({ question, promptHeard, open, onAsked }: VoiceOptions): QuestionVoice {
  const [asking, setAsking] = useState<Asking>(() => ({ clips: openingClips(question, promptHeard), wait: true }));
  const [playing, setPlaying] = useState<number | null>(null);
  const asked = useEffectEvent(onAsked);
  const remind = useEffectEvent(() => setAsking({ clips: questionClips(question), wait: true, isReminder: true }));

  useEffect(() => {
    if (!open) return;
    const { clips, wait, isReminder } = asking;
    let [reached, stopped] = [0, false];
    // Speech that is dropped while it waits for its turn reports nothing.
    let timer = setTimeout(remind, IDLE_MS);
    const onClip = (index: number | null): void => {
      if (stopped) return;
      clearTimeout(timer);
      setPlaying(index);
      if (index !== null) return void (reached = index);
      if (!isReminder) timer = setTimeout(remind, IDLE_MS);
      if (reached === clips.length - 1) asked();
    };
    const stop = say(clips, { wait, resumes: true, onClip });
    return () => {
      stopped = true;
      clearTimeout(timer);
      stop();
    };
  }, [asking, open]);

  const speaking = open && playing !== null;
  // The subject may be the very word that the answer stands for, which must not light up.
  const isName = speaking && asking.clips[playing] !== question.subject?.sayAr;
  const namedId = isName ? question.options.find(({ sayAr }) => sayAr === asking.clips[playing])?.id : undefined;
  return { speaking, namedId, ask: (clips) => setAsking({ clips }) };
}
