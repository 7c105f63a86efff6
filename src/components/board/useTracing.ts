import { useState } from 'react';
import { chime, say } from '../../audio/narrator';
import { labels } from '../../content/shell';
import type { LetterGuide, Stroke } from '../../contracts/guide';
import { feedback } from '../../hooks/feedback';
import { useCalmMotion } from '../../hooks/useCalmMotion';
import { scoreTrace, type Flaw, type Verdict } from '../../rules/tracing';
import { recordTrace } from '../../state/progress';

export interface Tracing {
  /** Counts the clean sheets. */
  sheet: number;
  strokes: Stroke[];
  /** Counts the showings of the demo, and is null while none plays. */
  demo: number | null;
  verdict: Verdict | null;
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

function messageFor(verdict: Verdict | null): string {
  if (!verdict) return labels.board.follow;
  return verdict.flaw ? HINTS[verdict.flaw] : labels.app.excellent;
}

/** One child's attempts at one guide. */
export function useTracing(guide: LetterGuide): Tracing {
  const calm = useCalmMotion();
  const [sheet, setSheet] = useState(0);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [demo, setDemo] = useState(calm ? null : 0);
  const [verdict, setVerdict] = useState<Verdict | null>(null);

  const resume = (): void => {
    setDemo(null);
    setVerdict(null);
  };
  const clear = (): void => {
    resume();
    setStrokes([]);
    setSheet(sheet + 1);
  };
  const finish = (): void => {
    const scored = scoreTrace(guide, strokes);
    setVerdict(scored);
    setDemo(scored.flaw === 'strokeCount' && !calm ? 0 : null);
    if (scored.stars) {
      recordTrace(guide.letter, guide.form, scored.stars);
      feedback('right');
    }
    if (!scored.flaw) chime('cheer');
    say(scored.stars && scored.flaw ? [labels.app.good, messageFor(scored)] : messageFor(scored));
  };
  const touch = (): void => {
    // More ink can mend a letter that lacks something. After any other verdict, a touch starts the letter again.
    if (verdict && verdict.flaw !== 'unfinished' && verdict.flaw !== 'dots') setStrokes([]);
    resume();
  };
  return {
    sheet,
    strokes,
    demo,
    verdict,
    message: messageFor(verdict),
    touch,
    add: (stroke) => setStrokes((earlier) => [...earlier, stroke]),
    draw: verdict ? clear : resume,
    clear,
    showDemo: () => setDemo((demo ?? 0) + 1),
    endDemo: () => setDemo(null),
    finish,
  };
}
