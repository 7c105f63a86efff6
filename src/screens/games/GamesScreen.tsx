import type { JSX } from 'react';
import { GRID_GAP, Grid, Picture, Screen, Tile, cellWidth } from '../../components';
import { Score } from '../../components/games/Score';
import { GAMES } from '../../content/games';
import { labels, pictures } from '../../content/labels';
import type { GameId } from '../../contracts/records';
import { usePage } from '../../hooks/usePage';
import type { ScreenProps } from '../../navigation/routes';
import { useProgress } from '../../state/progress';
import { tints, type Tint } from '../../theme';

const TINTS: Record<GameId, Tint> = {
  balloons: tints.concepts,
  ball: tints.activities,
  cannon: tints.language,
  kitchen: tints.home,
  body: tints.people,
};
/** A tile's padding, score and name. */
const TILE_TRIM = 100;

export function GamesScreen({ navigation }: ScreenProps<'Games'>): JSX.Element {
  const { width, height } = usePage();
  const bests = useProgress(({ games }) => games);
  const columns = width > 2 * height ? GAMES.length : width > height ? 3 : 2;
  const rows = Math.ceil(GAMES.length / columns);
  const tileWidth = cellWidth(width, columns);
  const tileHeight = Math.max(140, Math.floor((height - GRID_GAP * (rows - 1)) / rows));
  return (
    <Screen title={labels.home.games}>
      <Grid>
        {GAMES.map(({ id }) => (
          <Tile
            key={id}
            testID={`game-${id}`}
            label={labels.games[id]}
            ground={TINTS[id].pale}
            width={tileWidth}
            onPress={() => navigation.navigate('Game', { gameId: id })}
            style={{ minHeight: tileHeight, flexGrow: 1, justifyContent: 'center' }}
          >
            <Picture image={pictures.games[id]} size={Math.min(tileHeight - TILE_TRIM, tileWidth * 0.7)} />
            <Score testID={`best-${id}`} label={labels.games.best} hits={bests[id] ?? 0} />
          </Tile>
        ))}
      </Grid>
    </Screen>
  );
}
