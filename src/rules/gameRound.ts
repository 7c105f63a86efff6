export const ROUND_SECONDS = 60;
/** How long a hit is shown. A miss is shown as long, so that tapping everything does not pay. */
export const VERDICT_MS = 900;
/** Nobody can finish more turns than this in one round. */
export const MOST_TURNS = Math.ceil((ROUND_SECONDS * 1000) / VERDICT_MS) + 1;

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

/** A shot that is still in the air when time runs out counts. */
export function finalHits(round: Round, targetId: string): number {
  return advance(round, targetId).hits;
}

export function markOf({ phase, shot, misses }: Round, choiceId: string): 'check' | 'cross' | undefined {
  if (misses.includes(choiceId)) return 'cross';
  return phase === 'hit' && shot === choiceId ? 'check' : undefined;
}
