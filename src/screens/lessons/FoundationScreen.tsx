import type { JSX } from 'react';
import { Screen } from '../../components';
import { LevelRow } from '../../components/lessons/LevelRow';
import { labels } from '../../content/labels';
import type { ScreenProps } from '../../navigation/routes';

const LEVELS = [1, 2, 3] as const;

export function FoundationScreen({ navigation }: ScreenProps<'Foundation'>): JSX.Element {
  return (
    <Screen title={labels.home.foundation}>
      {LEVELS.map((level) => (
        <LevelRow
          key={level}
          level={level}
          onOpen={() => navigation.navigate('Lessons', { kind: 'foundation', level })}
        />
      ))}
    </Screen>
  );
}
