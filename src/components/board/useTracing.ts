import { useState } from 'react';
import { chime, say } from '../../audio/narrator';
import { labels } from '../../content/labels';
import type { LetterGuide, Stroke } from '../../contracts/guide';
import { feedback } from '../../hooks/feedback';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { scoreTrace, type Flaw, type Verdict } from '../../rules/tracing';
import { recordTrace } from '../../state/progress';

interface Board {
  /** Counts the clean sheets. */
  sheet: number;
  strokes: Stroke[];
  /** Counts the showings of the demo, and is null while none plays. */
  demo: number | null;
  verdict: Verdict | null;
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
  dots: labels.board.dots,
  strokeCount: labels.board.strokes,
};

const DRAWING = { demo: null, verdict: null };

/** More ink can mend a letter that lacks something. After any other verdict, a touch starts the letter again. */
function canMend({ flaw }: Verdict): boolean {
  return flaw === 'unfinished' || flaw === 'dots';
}

function messageFor(verdict: Verdict | null): string {
  if (!verdict) return labels.board.follow;
  return verdict.flaw ? HINTS[verdict.flaw] : labels.app.excellent;
}

/** One child's attempts at one guide. */
export function useTracing(guide: LetterGuide): Tracing {
  const reducedMotion = useReducedMotion();
  const [board, setBoard] = useState<Board>({ sheet: 0, strokes: [], demo: reducedMotion ? null : 0, verdict: null });
  // Gestures call from another thread, perhaps a render late, so every change starts from the newest state.
  const on = (change: (now: Board) => Partial<Board>) => (): void => setBoard((now) => ({ ...now, ...change(now) }));
  const wiped = ({ sheet }: Board): Board => ({ ...DRAWING, sheet: sheet + 1, strokes: [] });

  const finish = (): void => {
    const verdict = scoreTrace(guide, board.strokes);
    setBoard({ ...board, verdict, demo: verdict.flaw === 'strokeCount' && !reducedMotion ? 0 : null });
    if (verdict.stars) {
      recordTrace(guide.letterId, guide.form, verdict.stars);
      feedback('right');
    }
    if (!verdict.flaw) chime('cheer');
    say(verdict.stars && verdict.flaw ? [labels.app.good, messageFor(verdict)] : messageFor(verdict));
  };
  return {
    ...board,
    message: messageFor(board.verdict),
    touch: on(({ verdict, strokes }) => ({ ...DRAWING, strokes: !verdict || canMend(verdict) ? strokes : [] })),
    add: (stroke) => setBoard((now) => ({ ...now, strokes: [...now.strokes, stroke] })),
    draw: on((now) => (now.verdict ? wiped(now) : DRAWING)),
    clear: on(wiped),
    showDemo: on(({ demo }) => ({ demo: (demo ?? 0) + 1 })),
    endDemo: on(() => ({ demo: null })),
    finish,
  };
}
