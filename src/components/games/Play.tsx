import type { JSX } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useNarration } from '../../audio/narrator';
import { labels } from '../../content/shell';
import type { Game } from '../../contracts/game';
import { usePage } from '../../hooks/usePage';
import { useRound } from '../../hooks/useRound';
import { fieldIn } from '../../rules/gameLayout';
import { gameFace } from '../../rules/gameTurns';
import { TOUCH, space } from '../../theme';
import { PROMPT_HEIGHT, Prompt } from '../exercise/Prompt';
import { FaceView } from '../FaceView';
import { CARD, Row } from '../layout';
import { Screen } from '../Screen';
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
  const soundOn = useNarration((narration) => narration.soundOn);
  const page = usePage();
  const room = { width: page.width, height: page.height - ABOVE_FIELD };
  const field = fieldIn(room);
  const turn = turns[round.turn];
  const isHit = round.phase === 'hit';

  return (
    <Screen
      title={labels.games[game.id]}
      body={field.height > room.height ? 'scroll' : 'fixed'}
      action={<Score testID="game-score" label={labels.games.score} hits={round.hits} />}
    >
      <TimeBar onEnd={() => onEnd(finish())} />
      <Row>
        <View style={{ flex: 1 }}>
          <Prompt
            text={prompt}
            clips={[prompt, turn.target.wordAr]}
            target={turn.target.wordAr}
            revealed={isHit}
            width={page.width - TOUCH - space.sm}
          />
        </View>
        {/* A child who can neither hear the word nor read it can still match it. */}
        {!soundOn && (
          <View testID="game-hint" style={CARD}>
            <FaceView face={gameFace(turn.target)} width={TOUCH} />
          </View>
        )}
      </Row>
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
