import type { JSX } from 'react';
import { View } from 'react-native';
import { Button, Centre, Label, Picture, Screen, Touchable } from '../../components';
import { isSideways } from '../../components/controlLayout';
import { Spoken } from '../../components/parent/Spoken';
import { FriendsCircle } from '../../components/profiles/FriendsCircle';
import { labels, pictures } from '../../content/labels';
import { usePage } from '../../hooks/usePage';
import type { ScreenProps } from '../../navigation/routes';
import { colours, space } from '../../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): JSX.Element {
  const { width, height } = usePage();
  const sideways = isSideways({ width, height });
  const restore = (
    <Touchable
      testID="backup-restore"
      label={labels.parent.restoreCopy}
      onPress={() => navigation.navigate('Restore')}
      style={{ flexDirection: 'row', gap: space.xs, marginStart: 'auto' }}
    >
      <Picture image={pictures.parent.restoreCopy} size={24} />
      <Label size="caption" colour={colours.primaryDeep}>
        {labels.parent.restoreCopy}
      </Label>
    </Touchable>
  );
  const start = (
    <Button
      testID="welcome-start"
      icon="play"
      label={labels.profiles.start}
      speaks="press"
      onPress={() => navigation.navigate('NewProfile')}
      style={BUTTON}
    />
  );
  return (
    <Screen header={restore}>
      <Centre style={sideways ? { flexDirection: 'row', gap: space.xl } : { gap: space.sm }}>
        <FriendsCircle size={Math.max(250, Math.min(width, height * 0.52, 520))} />
        <View style={{ flexShrink: 1 }}>
          <Spoken text={labels.app.name} size="hero" colour={colours.primaryDeep} />
          <Spoken text={labels.profiles.tagline} size="heading" colour={colours.inkSoft} />
          {sideways && start}
        </View>
      </Centre>
      {!sideways && start}
    </Screen>
  );
}

const BUTTON = { alignSelf: 'center', width: '100%', maxWidth: 480 } as const;
