import type { JSX } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { labels } from '../../content/labels';
import type { Game } from '../../contracts/game';
import { usePage } from '../../hooks/usePage';
import { useRound } from './useRound';
import { fieldIn } from './gameLayout';
import { space } from '../../theme';
import { PROMPT_HEIGHT } from '../exercise/Prompt';
import { Screen } from '../Screen';
import { Ask } from './Ask';
import { KINDS } from './kinds';
import { Scene } from './Scene';
import { Score } from './Score';
import { TimeBar } from './TimeBar';

/** The time bar, the prompt, and the gaps under both. */
const ABOVE_FIELD = space.sm + PROMPT_HEIGHT + 2 * space.md;

/** One round of any game. `onEnd` gets its score, already saved. */
export function Play({ game, onEnd }: { game: Game; onEnd: (hits: number) => void }): JSX.Element {
  const { Field, backdrop, ...style } = KINDS[game.id];
  const { round, turns, prompt, pick, finish } = useRound(game, style);
  const page = usePage();
  const room = { width: page.width, height: page.height - ABOVE_FIELD };
  const field = fieldIn(room);
  const turn = turns[round.turn];
  const isHit = round.phase === 'hit';

  return (
    <Screen
      body={field.height > room.height ? 'scroll' : 'fixed'}
      action={<Score testID="game-score" label={labels.games.score} hits={round.hits} />}
    >
      <TimeBar onEnd={() => onEnd(finish())} />
      <Ask prompt={prompt} target={turn.target} revealed={isHit} width={page.width} />
      <GestureHandlerRootView testID={`turn-${round.turn}`} style={{ alignSelf: 'center' }}>
        <Scene {...field} {...backdrop}>
          <Field
            {...field}
            game={game}
            round={round}
            turn={turn}
            solved={turns.slice(0, round.turn + Number(isHit))}
            onPick={pick}
          />
        </Scene>
      </GestureHandlerRootView>
    </Screen>
  );
}
