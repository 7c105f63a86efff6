import { useEffect, useEffectEvent, useState } from 'react';
import { say } from '../../audio/narrator';
import type { Question } from '../../contracts/exercise';
import type { Stars } from '../../contracts/records';
import { NEW_RUN, afterTry, deal, nextQuestion, type Answer, type Run } from '../../rules/answers';
import { exerciseStars } from '../../rules/stars';
import { recordExercise, recordFirstTry } from '../../state/progress';
import { feedback } from '../../hooks/feedback';
import { useAutoSay } from '../../hooks/useAutoSay';

/** A right answer stays up this long, and longer while its word is still being said. */
const LEAST_PAUSE_MS = 1100;
const LONGEST_PAUSE_MS = 3500;

export interface RunControls {
  run: Run;
  total: number;
  question: Question;
  /** What the question says when it is asked. */
  clips: string[];
  /** Set once the last question is solved and its pause is over. */
  stars?: Stars;
  answer: (given: Answer) => void;
}

function nameOf({ options }: Question, answer: Answer): string | undefined {
  return options.find(({ id }) => id === answer)?.sayAr;
}

/** Plays one attempt at an exercise, and saves it when the last question is solved. */
export function useRun(exerciseId: string, ask: () => readonly Question[]): RunControls {
  const [questions] = useState(() => ask().map((question) => deal(question, Math.random)));
  const [run, setRun] = useState(NEW_RUN);
  const [earned, setEarned] = useState<Stars>();
  const over = run.index === questions.length;
  const question = questions[over ? run.index - 1 : run.index];
  const subject = question.subject?.sayAr;
  const clips = subject ? [question.promptAr, subject] : [question.promptAr];
  // A run of questions with one prompt needs it said only once.
  const repeats = subject && questions[run.index - 1]?.promptAr === question.promptAr;
  useAutoSay(over ? null : run.index, repeats ? [subject] : clips);

  const confirmation = useEffectEvent(() => question.solvedAr ?? subject ?? nameOf(question, question.answer) ?? []);
  useEffect(() => {
    if (!run.solved) return;
    let waits = 2;
    const arrive = (): void => void (--waits === 0 && setRun(nextQuestion));
    const timers = [setTimeout(arrive, LEAST_PAUSE_MS), setTimeout(() => setRun(nextQuestion), LONGEST_PAUSE_MS)];
    const stop = say(confirmation(), { onClip: (index) => index === null && arrive() });
    return () => {
      waits = -1;
      timers.forEach(clearTimeout);
      stop();
    };
  }, [run.solved]);

  const answer = (given: Answer): void => {
    if (run.solved) return;
    const next = afterTry(run, question, given);
    if (question.tests && !run.misses.length)
      recordFirstTry({ ...question.tests, right: next.solved, choices: question.options.length });
    if (next.solved && run.index === questions.length - 1) {
      recordExercise(exerciseId, next.rightFirstTries, questions.length);
      setEarned(exerciseStars(next.rightFirstTries / questions.length));
    }
    feedback(next.solved ? 'right' : 'wrong');
    // Naming what was touched turns a miss into a word heard.
    if (!next.solved) say(nameOf(question, given) ?? []);
    setRun(next);
  };

  return { run, total: questions.length, question, clips, stars: over ? earned : undefined, answer };
}
