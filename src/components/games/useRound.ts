import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { chime, useNarration } from '../../audio/narrator';
import type { FirstTry } from '../../contracts/answer';
import type { Game } from '../../contracts/game';
import { feedback } from '../../hooks/feedback';
import { useAutoSay } from '../../hooks/useAutoSay';
import { useInFront } from '../../hooks/useInFront';
import { NEW_ROUND, advance, firstTryOf, phaseMs, shoot, type Round } from '../../rules/gameRound';
import type { Turn } from '../../rules/gameTurns';

export interface RoundTask {
  game: Game;
  turns: readonly Turn[];
  onFirstTry: (tried: FirstTry) => void;
  /** The score rose. It is told as the shot is made, so that one still in the air at the end counts. */
  onScore: (hits: number) => void;
}

export interface RoundVoice {
  /** The label that is said before the target's word. */
  promptOf: (turn: Turn) => string;
  /** A hit sounds as a pop. */
  pops?: boolean;
}

interface RoundControls {
  round: Round;
  prompt: string;
  /** Sound is off, or the target's clip is missing. */
  unheard: boolean;
  pick: (choiceId: string) => void;
}

/** Plays the turns of one round. Nothing moves on while the app is in the background. */
export function useRound(
  { game, turns, onFirstTry, onScore }: RoundTask,
  { promptOf, pops }: RoundVoice,
): RoundControls {
  const inFront = useInFront();
  const [round, setRound] = useState(NEW_ROUND);
  // A transition is drawn in slices, between the frames of whatever is moving.
  const change: typeof setRound = (next) => startTransition(() => setRound(next));
  const turn = turns[round.turn];
  const { target, choices } = turn;
  const prompt = promptOf(turn);
  const unheard = useNarration(({ soundOn, missing }) => !soundOn || Boolean(missing[target.wordAr]));

  // A miss is named, so that it is a word heard. Otherwise a prompt that has not changed is not worth the seconds.
  const missed = choices.find(({ id }) => id === round.misses.at(-1));
  const repeats = round.turn > 0 && promptOf(turns[round.turn - 1]) === prompt;
  const leadIn = missed ? [missed.wordAr, prompt] : repeats ? [] : [prompt];
  useAutoSay(`${round.turn}:${round.misses.length}`, [...leadIn, target.wordAr]);

  const report = useEffectEvent(() => {
    const tried = firstTryOf(round, turn);
    if (tried) onFirstTry({ ...tried, helped: unheard });
    if (tried?.right) onScore(advance(round, target.id).hits);
  });
  useEffect(() => report(), [round.phase]);

  const moveOn = useEffectEvent(() => {
    const next = advance(round, target.id);
    if (next.phase === 'missed') feedback('wrong');
    if (next.phase === 'hit') feedback('right');
    if (next.phase === 'hit' && pops) chime('pop');
    change(next);
  });
  useEffect(() => {
    if (round.phase === 'asking' || !inFront) return;
    const timer = setTimeout(() => moveOn(), phaseMs(round, game.id));
    return () => clearTimeout(timer);
  }, [round, inFront, game.id]);

  return { round, prompt, unheard, pick: (choiceId) => change((now) => shoot(now, choiceId)) };
}
