import type { FirstTry } from '../contracts/answer';
import type { GameId } from '../contracts/records';
import type { Turn } from './gameTurns';
import { byEar } from './memory';

export const ROUND_SECONDS = 60;
/** How long a hit is shown. */
export const HIT_MS = 900;
/** How long a ball, a food or the brush is in the air. */
export const FLIGHT_MS = 450;
/** Nobody can finish more turns than this in one round. */
export const MOST_TURNS = Math.ceil((ROUND_SECONDS * 1000) / HIT_MS) + 1;

const SHOT_MS: Record<GameId, number> = {
  balloons: 0,
  ball: FLIGHT_MS,
  cannon: FLIGHT_MS,
  kitchen: FLIGHT_MS,
  body: FLIGHT_MS / 2,
};
// From a wrong shot to the next, while the miss is named or the answer shown. This is why guessing does not pay.
const MISS_MS = 3400;
const ANSWER_MS = 5400;

export interface Round {
  turn: number;
  /** Only `asking` takes a shot. The others pass by themselves. */
  phase: 'asking' | 'flying' | 'hit' | 'missed';
  /** The choice that was shot at, until the next one is asked for. */
  shot?: string;
  /** This turn's wrong choices. */
  misses: readonly string[];
  /** Targets hit at the first try. */
  hits: number;
}

export const NEW_ROUND: Round = { turn: 0, phase: 'asking', misses: [], hits: 0 };

export function shoot(round: Round, choiceId: string): Round {
  if (round.phase !== 'asking' || round.misses.includes(choiceId)) return round;
  return { ...round, phase: 'flying', shot: choiceId };
}

/** The round once its phase has passed. */
export function advance(round: Round, targetId: string): Round {
  const { phase, turn, shot, misses, hits } = round;
  if (phase === 'hit') return { ...NEW_ROUND, turn: turn + 1, hits };
  if (phase === 'missed') return { ...round, phase: 'asking', shot: undefined };
  if (shot === undefined) return round;
  return shot === targetId
    ? { ...round, phase: 'hit', hits: misses.length ? hits : hits + 1 }
    : { ...round, phase: 'missed', misses: [...misses, shot] };
}

export function showsAnswer({ misses }: Round): boolean {
  return misses.length >= 2;
}

/** How long the phase lasts before the round advances. */
export function phaseMs(round: Round, gameId: GameId): number {
  const missed = (showsAnswer(round) ? ANSWER_MS : MISS_MS) - SHOT_MS[gameId];
  return { asking: Infinity, flying: SHOT_MS[gameId], hit: HIT_MS, missed }[round.phase];
}

/** What the shot in the air says about the child, if it is the first of its turn. */
export function firstTryOf({ phase, shot, misses }: Round, { target, choices }: Turn): FirstTry | undefined {
  if (phase !== 'flying' || misses.length) return undefined;
  const right = shot === target.id;
  return { ...byEar(target.id), right, choices: choices.length, timed: true, ...(!right && { mistakenFor: shot }) };
}

export function markOf({ phase, shot, misses }: Round, choiceId: string): 'check' | 'cross' | undefined {
  if (misses.includes(choiceId)) return 'cross';
  return phase === 'hit' && shot === choiceId ? 'check' : undefined;
}
