import { useState, type JSX } from 'react';
import { Label, Result, Screen } from '../../components';
import { Play } from '../../components/games/Play';
import { Tally } from '../../components/lessons/Tally';
import { gameById } from '../../content/games';
import { labels } from '../../content/labels';
import { useDigits } from '../../hooks/useDigits';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import type { ScreenProps } from '../../navigation/routes';
import { gameStars } from '../../rules/stars';
import { useProgress } from '../../state/progress';

export function GameScreen({ navigation, route }: ScreenProps<'Game'>): JSX.Element {
  const { gameId } = route.params;
  const [hits, setHits] = useState<number>();
  const best = useProgress(({ games }) => games[gameId] ?? 0);
  const digits = useDigits();
  usePracticeClock();

  if (hits === undefined) return <Play game={gameById(gameId)} onEnd={setHits} />;
  return (
    <Screen title={labels.games[gameId]}>
      <Result stars={gameStars(hits)} onAgain={() => setHits(undefined)} onBack={navigation.goBack}>
        <Label testID="result-score" size="title">{`${labels.games.score}: ${digits(hits)}`}</Label>
        <Tally testID="result-best" label={labels.games.best} count={best} />
      </Result>
    </Screen>
  );
}
