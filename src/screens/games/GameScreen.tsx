import { useState, type JSX } from 'react';
import { Label, Result, Screen } from '../../components';
import { GamePlayer } from '../../components/games/GamePlayer';
import { Score } from '../../components/games/Score';
import { Tally } from '../../components/lessons/Tally';
import { TURN_SOURCE, gameById } from '../../content/games';
import { labels } from '../../content/labels';
import { useDigits } from '../../hooks/useDigits';
import { usePage } from '../../hooks/usePage';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import type { ScreenProps } from '../../navigation/routes';
import { dealTurns, type Turn } from '../../rules/gameTurns';
import { gameStars } from '../../rules/stars';
import { getProgress, recordFirstTry, recordGame, useProgress } from '../../state/progress';

export function GameScreen({ navigation, route }: ScreenProps<'Game'>): JSX.Element {
  const game = gameById(route.params.gameId);
  const deal = (): Turn[] => dealTurns(game, TURN_SOURCE, getProgress(), Math.random);
  const [turns, setTurns] = useState<Turn[] | null>(deal);
  const [hits, setHits] = useState(0);
  const best = useProgress(({ games }) => games[game.id] ?? 0);
  const { width, height } = usePage();
  const digits = useDigits();
  usePracticeClock();

  const keepScore = (score: number): void => {
    setHits(score);
    recordGame(game.id, score);
  };
  const playAgain = (): void => {
    setTurns(deal());
    setHits(0);
  };

  if (!turns) {
    return (
      <Screen title={labels.games[game.id]} body="fixed">
        <Result stars={gameStars(hits)} onAgain={playAgain} onBack={navigation.goBack}>
          <Label testID="result-score" size="title">{`${labels.games.score}: ${digits(hits)}`}</Label>
          <Tally testID="result-best" label={labels.games.best} count={best} />
        </Result>
      </Screen>
    );
  }
  return (
    <Screen body="fixed" action={<Score testID="game-score" label={labels.games.score} hits={hits} />}>
      <GamePlayer
        game={game}
        turns={turns}
        width={width}
        height={height}
        onFirstTry={recordFirstTry}
        onScore={keepScore}
        onEnd={() => setTurns(null)}
      />
    </Screen>
  );
}
