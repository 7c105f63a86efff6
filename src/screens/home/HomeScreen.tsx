import type { JSX } from 'react';
import styled from 'styled-components/native';
import {
  GRID_GAP,
  Grid,
  Label,
  OFFLINE_STATUS_HEIGHT,
  OfflineStatus,
  Picture,
  Screen,
  Tile,
  Touchable,
  cellWidth,
} from '../../components';
import { HomeHeader } from '../../components/home/HomeHeader';
import { labels, pictures } from '../../content/labels';
import { useIsCaching } from '../../offline/offlineCache';
import { usePage } from '../../hooks/usePage';
import type { ScreenProps } from '../../navigation/routes';
import { colours, radii, space, tints } from '../../theme';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): JSX.Element {
  const page = usePage();
  const caching = useIsCaching();
  const { width } = page;
  const height = page.height - (caching ? OFFLINE_STATUS_HEIGHT + space.md : 0);
  const columns = width > height ? 3 : 2;
  const rows = 6 / columns + 1;
  const rowHeight = Math.max(110, Math.floor((height - GRID_GAP * (rows - 1)) / rows));
  const tiles = [
    ['foundation', tints.things, () => navigation.navigate('Foundation')],
    ['board', tints.activities, () => navigation.navigate('Board')],
    ['exercises', tints.time, () => navigation.navigate('Exercises')],
    ['games', tints.people, () => navigation.navigate('Games')],
    ['manners', tints.home, () => navigation.navigate('Lessons', { kind: 'manners', level: null })],
    ['islam', tints.world, () => navigation.navigate('Lessons', { kind: 'islam', level: null })],
  ] as const;

  return (
    <Screen header={<HomeHeader onGear={() => navigation.navigate('Gate')} />}>
      <Grid>
        <Banner
          testID="home-topics"
          label={labels.home.topics}
          speaks="press"
          onPress={() => navigation.navigate('Topics')}
          style={{ width, minHeight: rowHeight }}
        >
          <Picture image={pictures.home.topics} size={Math.min(rowHeight - space.md, width * 0.42)} />
          <Label size="hero" colour={colours.surface}>
            {labels.home.topics}
          </Label>
        </Banner>
        {tiles.map(([name, tint, open]) => (
          <Tile
            key={name}
            testID={`home-${name}`}
            label={labels.home[name]}
            ground={tint.pale}
            width={cellWidth(width, columns)}
            onPress={open}
            style={{ minHeight: rowHeight, justifyContent: 'center' }}
          >
            <Picture image={pictures.home[name]} size={Math.min(rowHeight - 56, rowHeight * 0.6)} />
          </Tile>
        ))}
      </Grid>
      {caching && <OfflineStatus />}
    </Screen>
  );
}

const Banner = styled(Touchable)`
  flex-direction: row;
  gap: ${space.lg}px;
  border-radius: ${radii.lg}px;
  background-color: ${colours.primary};
`;
