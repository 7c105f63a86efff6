import type { JSX } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Room } from '../../contracts/activity';
import { useTapShield } from '../../hooks/useTapShield';
import { space } from '../../theme';
import { Centre } from '../layout';
import { Backdrop } from './Backdrop';
import { shareRoom } from './gameLayout';
import { GamePrompt } from './GamePrompt';
import { GAME_SCENES } from './gameScenes';
import { TimeBar } from './TimeBar';
import { useRound, type RoundTask } from './useRound';

interface GamePlayerProps extends RoundTask, Room {
  /** Time ran out. */
  onEnd: () => void;
}

/** One round of any game. Both layouts are one tree, so that turning the phone restarts nothing. */
export function GamePlayer({ width, height, onEnd, ...task }: GamePlayerProps): JSX.Element {
  const { game, turns } = task;
  const { Scene, backdrop, ...voice } = GAME_SCENES[game.id];
  const { round, prompt, unheard, pick } = useRound(task, voice);
  const { beside, promptWidth, scene } = shareRoom({ width, height });
  const turn = turns[round.turn];
  const isHit = round.phase === 'hit';
  useTapShield(null);

  return (
    <Centre style={{ flexDirection: beside ? 'row' : 'column', gap: beside ? space.md : space.sm }}>
      <View style={{ width: promptWidth, gap: beside ? space.md : space.sm }}>
        <TimeBar onEnd={onEnd} />
        <GamePrompt
          prompt={prompt}
          target={turn.target}
          unheard={unheard}
          revealed={isHit}
          stacked={beside}
          width={promptWidth}
        />
      </View>
      <GestureHandlerRootView testID={`turn-${round.turn}`} style={scene}>
        <Backdrop {...scene} {...backdrop}>
          <Scene
            {...scene}
            game={game}
            round={round}
            turn={turn}
            solved={turns.slice(0, round.turn + Number(isHit))}
            onPick={pick}
          />
        </Backdrop>
      </GestureHandlerRootView>
    </Centre>
  );
}
