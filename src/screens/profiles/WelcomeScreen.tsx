import type { JSX } from 'react';
import { Button, Centre, Screen } from '../../components';
import { Spoken } from '../../components/parent/Spoken';
import { FriendsCircle } from '../../components/profiles/FriendsCircle';
import { labels } from '../../content/labels';
import { usePage } from '../../hooks/usePage';
import type { ScreenProps } from '../../navigation/routes';
import { colours, space } from '../../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): JSX.Element {
  const { width, height } = usePage();
  return (
    <Screen>
      <Centre style={{ gap: space.sm }}>
        <FriendsCircle size={Math.max(260, Math.min(width, height * 0.52, 520))} />
        <Spoken text={labels.app.name} size="hero" colour={colours.primaryDeep} />
        <Spoken text={labels.profiles.tagline} size="heading" colour={colours.inkSoft} />
      </Centre>
      <Button
        testID="welcome-start"
        icon="play"
        label={labels.profiles.start}
        speaks="press"
        onPress={() => navigation.navigate('NewProfile')}
        style={BUTTON}
      />
    </Screen>
  );
}

const BUTTON = { alignSelf: 'center', width: '100%', maxWidth: 480 } as const;
