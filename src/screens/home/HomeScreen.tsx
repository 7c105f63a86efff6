import type { JSX } from 'react';
import { Grid, OFFLINE_STATUS_HEIGHT, OfflineStatus, Screen } from '../../components';
import { HomeHeader } from '../../components/home/HomeHeader';
import { homeLayout } from '../../components/home/homeLayout';
import { HomeTile } from '../../components/home/HomeTile';
import { TodayButton } from '../../components/home/TodayButton';
import { usePage } from '../../hooks/usePage';
import type { ScreenProps } from '../../navigation/routes';
import { useIsCaching } from '../../offline/offlineCache';
import { space, tints } from '../../theme';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): JSX.Element {
  const { width, height } = usePage();
  const caching = useIsCaching();
  const layout = homeLayout({ width, height: height - (caching ? OFFLINE_STATUS_HEIGHT + space.md : 0) });
  const tiles = [
    ['topics', tints.language, () => navigation.navigate('Topics')],
    ['foundation', tints.things, () => navigation.navigate('Foundation')],
    ['board', tints.activities, () => navigation.navigate('Board')],
    ['exercises', tints.time, () => navigation.navigate('Exercises')],
    ['games', tints.people, () => navigation.navigate('Games')],
    ['manners', tints.home, () => navigation.navigate('Lessons', { kind: 'manners', level: null })],
    ['islam', tints.world, () => navigation.navigate('Lessons', { kind: 'islam', level: null })],
  ] as const;

  return (
    <Screen
      header={<HomeHeader onStars={() => navigation.navigate('Album')} onGear={() => navigation.navigate('Gate')} />}
    >
      <Grid>
        <TodayButton {...layout.today} onPress={() => navigation.navigate('Today')} />
        {tiles.map(([name, tint, open]) => (
          <HomeTile key={name} name={name} tint={tint} onPress={open} {...layout[name === 'topics' ? name : 'tile']} />
        ))}
      </Grid>
      {caching && <OfflineStatus />}
    </Screen>
  );
}
