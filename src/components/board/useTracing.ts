import { useEffect, useState } from 'react';
import { chime, say } from '../../audio/narrator';
import { labels } from '../../content/labels';
import type { LetterGuide, Stroke } from '../../contracts/guide';
import type { Stars } from '../../contracts/records';
import { feedback } from '../../hooks/feedback';
import { useInFront } from '../../hooks/useInFront';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { canMend, scoreTrace, type Flaw, type TraceScore } from '../../rules/tracing';

export interface TracingTask {
  guide: LetterGuide;
  /** A lesson has no other way forward, so there a second try earns Next whatever it scores. */
  inLesson?: boolean;
  /** Called for each try that earns a star. */
  onScore: (stars: Stars) => void;
}

interface Board {
  /** Counts the clean sheets. */
  sheet: number;
  strokes: Stroke[];
  /** Counts the showings of the demo, and is null while none plays. */
  demo: number | null;
  score: TraceScore | null;
  tries: number;
  mayMoveOn: boolean;
}

export interface Tracing extends Board {
  /** What the child is told now. */
  message: string;
  touch: () => void;
  add: (stroke: Stroke) => void;
  draw: () => void;
  clear: () => void;
  showDemo: () => void;
  endDemo: () => void;
  finish: () => void;
}

const HINTS: Record<Flaw, string> = {
  astray: labels.board.follow,
  unfinished: labels.board.whole,
  shape: labels.board.strokes,
  dots: labels.board.dots,
  strokeCount: labels.board.strokes,
};

const DRAWING = { demo: null, score: null };
const UNTRIED: Board = { ...DRAWING, sheet: 0, strokes: [], tries: 0, mayMoveOn: false };
const LESSON_TRIES = 2;
const REMIND_MS = 4000;

function messageFor(score: TraceScore | null): string {
  if (!score) return labels.board.follow;
  return score.flaw ? HINTS[score.flaw] : labels.app.excellent;
}

function speechFor(score: TraceScore, leadsOn: boolean): string[] {
  if (leadsOn) return [score.flaw ? labels.board.goodTry : labels.app.excellent, labels.board.moveOn];
  return score.stars && score.flaw ? [labels.app.good, messageFor(score)] : [messageFor(score)];
}

function keepsInk({ score }: Board): boolean {
  return !score || canMend(score);
}

/** One child's tries at one guide. */
export function useTracing({ guide, inLesson = false, onScore }: TracingTask): Tracing {
  const firstDemo = useReducedMotion() ? null : 0;
  const [board, setBoard] = useState<Board>({ ...UNTRIED, demo: firstDemo });
  // Gestures call from another thread, perhaps a render late, so every change starts from the newest state.
  const on = (change: (now: Board) => Partial<Board>) => (): void => setBoard((now) => ({ ...now, ...change(now) }));
  const wiped = ({ sheet }: Board): Partial<Board> => ({ ...DRAWING, sheet: sheet + 1, strokes: [] });

  // A child who can't read Done has to be told of it.
  const awaitsDone = useInFront() && !board.score && board.demo === null;
  useEffect(() => {
    if (!awaitsDone || !board.strokes.length) return;
    const timer = setTimeout(() => say(labels.board.pressDone), REMIND_MS);
    return () => clearTimeout(timer);
  }, [awaitsDone, board.strokes.length]);

  const finish = (): void => {
    const [score, tries] = [scoreTrace(guide, board.strokes), board.tries + 1];
    const mayMoveOn = board.mayMoveOn || !score.flaw || (inLesson && tries >= LESSON_TRIES);
    setBoard({
      ...board,
      score,
      tries,
      mayMoveOn,
      demo: messageFor(score) === labels.board.strokes ? firstDemo : null,
    });
    if (score.stars) {
      onScore(score.stars);
      feedback('right');
    }
    if (!score.flaw) chime('cheer');
    say(speechFor(score, inLesson && mayMoveOn));
  };
  return {
    ...board,
    message: messageFor(board.score),
    touch: on((now) => ({ ...DRAWING, strokes: keepsInk(now) ? now.strokes : [] })),
    add: (stroke) => setBoard((now) => ({ ...now, strokes: [...now.strokes, stroke] })),
    draw: on((now) => (keepsInk(now) ? DRAWING : wiped(now))),
    clear: on(wiped),
    showDemo: on(({ demo }) => ({ demo: (demo ?? 0) + 1 })),
    endDemo: on(() => ({ demo: null })),
    finish,
  };
}
