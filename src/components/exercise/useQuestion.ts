import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useNarration } from '../../audio/narrator';
import { labels } from '../../content/labels';
import type { FirstTry } from '../../contracts/answer';
import type { Question } from '../../contracts/exercise';
import { feedback } from '../../hooks/feedback';
import { useInFront } from '../../hooks/useInFront';
import { NO_TRIES, afterTry, deal, firstTryAt, type Answer, type Tries } from '../../rules/answers';
import { whenUnheard } from '../../rules/fairness';
import { confirmationOf, missClips, questionClips } from '../../rules/questionSpeech';
import { useConfirmation } from './useConfirmation';
import { useQuestionVoice, type QuestionVoice } from './useQuestionVoice';

export interface QuestionOptions {
  /** Read once: another question needs another `key`. */
  question: Question;
  /** The last question had the same prompt, so only the subject is said. */
  promptHeard?: boolean;
  /** Once, and only if the question `tests` something. */
  onFirstTry?: (tried: FirstTry) => void;
  /** At the first miss. */
  onMiss?: () => void;
  /** At the right answer, before it is confirmed. */
  onSolved?: (rightFirstTime: boolean) => void;
  onEnd: (rightFirstTime: boolean) => void;
  /** The question can't be heard, and would be unfair. Without this it ends as `onEnd(false)`. */
  onLeftOut?: () => void;
}

export interface QuestionInPlay<Asked extends Question = Question> extends Omit<QuestionVoice, 'ask'> {
  /** As dealt, and with its subject printed if that can't be heard. */
  question: Asked;
  tries: Tries;
  answer: (given: Answer) => void;
  repeat: () => void;
}

/** Deals one question, asks it, judges each answer and confirms the right one. */
export function useQuestion(options: QuestionOptions): QuestionInPlay {
  const { promptHeard = false, onFirstTry, onMiss, onSolved, onEnd, onLeftOut } = options;
  const [question] = useState(() => deal(options.question, Math.random));
  const [tries, setTries] = useState(NO_TRIES);
  // Two fingers can answer before the next render, and only one of them is the first try.
  const latest = useRef(tries);
  const [wasAsked, setWasAsked] = useState(false);
  const [ended, setEnded] = useState(false);
  const inFront = useInFront();

  const target = question.subject?.sayAr;
  const soundOn = useNarration((narration) => narration.soundOn);
  const clipFailed = useNarration(({ missing }) => Boolean(target && missing[target]));
  const unheard = !soundOn || clipFailed ? whenUnheard(question) : undefined;
  // A clip that failed earlier, as in a phone call, gets another chance first.
  const leftOut = unheard === 'left-out' && !tries.solved && (!soundOn || wasAsked);
  const leave = useEffectEvent(() => (onLeftOut ? onLeftOut() : onEnd(false)));
  useEffect(() => {
    if (leftOut) leave();
  }, [leftOut]);

  const open = inFront && !tries.solved && !leftOut;
  const { ask, ...voice } = useQuestionVoice({ question, promptHeard, open, onAsked: () => setWasAsked(true) });
  useConfirmation(inFront && tries.solved && !ended, confirmationOf(question), () => {
    setEnded(true);
    onEnd(!tries.misses.length);
  });

  const answer = (given: Answer): void => {
    const before = latest.current;
    if (before.solved || leftOut) return;
    const [next, isFirst] = [afterTry(before, question, given), !before.misses.length];
    latest.current = next;
    setTries(next);
    feedback(next.solved ? 'right' : 'wrong');
    const tried = isFirst && firstTryAt(question, given, unheard === 'printed');
    if (tried) onFirstTry?.(tried);
    if (next.solved) return onSolved?.(isFirst);
    ask(missClips(question, given, labels.runner.wrong));
    if (isFirst) onMiss?.();
  };

  return {
    ...voice,
    question: unheard === 'printed' ? { ...question, subject: { ...question.subject, label: target } } : question,
    tries,
    answer,
    repeat: () => ask(questionClips(question)),
  };
}
