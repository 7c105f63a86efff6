import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { chime } from '../../audio/narrator';
import { itemsOf } from '../../content/topics';
import type { Game } from '../../contracts/game';
import { MOST_TURNS, NEW_ROUND, VERDICT_MS, advance, finalHits, shoot, type Round } from '../../rules/gameRound';
import { dealTurns, type Turn } from '../../rules/gameTurns';
import { recordGame } from '../../state/progress';
import { feedback } from '../../hooks/feedback';
import { useAutoSay } from '../../hooks/useAutoSay';
import { useInFront } from '../../hooks/useInFront';

export interface RoundStyle {
  /** The label that is said before the target's word. */
  promptOf: (turn: Turn) => string;
  /** How long a shot takes to arrive. */
  flightMs: number;
  /** A hit sounds as a pop. */
  pops?: boolean;
}

export interface RoundControls {
  round: Round;
  /** Every turn that was dealt. The one being played is at `round.turn`. */
  turns: readonly Turn[];
  prompt: string;
  pick: (choiceId: string) => void;
  /** Saves the score, and returns it. */
  finish: () => number;
}

/** Plays the turns of one round. Nothing moves on while the app is in the background. */
export function useRound(game: Game, { promptOf, flightMs, pops }: RoundStyle): RoundControls {
  const inFront = useInFront();
  const [turns] = useState(() => dealTurns(game, itemsOf, MOST_TURNS, Math.random));
  const [round, setRound] = useState(NEW_ROUND);
  // A transition is drawn in slices, between the frames of whatever is moving.
  const change: typeof setRound = (next) => startTransition(() => setRound(next));
  const { target, choices } = turns[round.turn];
  const prompt = promptOf(turns[round.turn]);

  // A miss is named, so that it is a word heard. Otherwise a prompt that has not changed is not worth the seconds.
  const missed = choices.find(({ id }) => id === round.misses.at(-1));
  const repeats = round.turn > 0 && promptOf(turns[round.turn - 1]) === prompt;
  const leadIn = missed ? [missed.wordAr, prompt] : repeats ? [] : [prompt];
  useAutoSay(`${round.turn}:${round.misses.length}`, [...leadIn, target.wordAr]);

  const moveOn = useEffectEvent(() => {
    const next = advance(round, target.id);
    if (next.phase === 'missed') feedback('wrong');
    if (next.phase === 'hit') feedback('right');
    if (next.phase === 'hit' && pops) chime('pop');
    change(next);
  });
  useEffect(() => {
    if (round.phase === 'asking' || !inFront) return;
    const timer = setTimeout(() => moveOn(), round.phase === 'flying' ? flightMs : VERDICT_MS);
    return () => clearTimeout(timer);
  }, [round.phase, inFront, flightMs]);

  const finish = (): number => {
    const hits = finalHits(round, target.id);
    recordGame(game.id, hits);
    return hits;
  };
  return { round, turns, prompt, finish, pick: (choiceId) => change((now) => shoot(now, choiceId)) };
}
