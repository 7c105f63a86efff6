import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { AVATARS, pictures } from '../../content/labels';
import { TOUCH } from '../../theme';
import { Centre } from '../layout';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';
import { Avatar } from './Avatar';
import { Hop } from './Hop';

const FRIENDS = [0, 2, 5, 8, 4, 3, 7, 10];

/** Animals around the logo. Each hops and says its name on a tap: a child's first words, before any profile. */
export function FriendsCircle({ size }: { size: number }): JSX.Element {
  const [taps, setTaps] = useState<Record<number, number | undefined>>({});
  const friend = Math.max(TOUCH, size * 0.23);
  const radius = (size - friend) / 2;
  return (
    <View style={{ width: size, height: size }}>
      <Centre>
        <Picture image={pictures.app.logo} size={size * 0.36} />
      </Centre>
      {FRIENDS.map((avatar, place) => {
        const angle = (2 * Math.PI * place) / FRIENDS.length;
        return (
          <Touchable
            key={avatar}
            label={AVATARS[avatar].nameAr}
            speaks="press"
            onPress={() => setTaps({ ...taps, [avatar]: (taps[avatar] ?? 0) + 1 })}
            style={{ position: 'absolute', top: radius * (1 - Math.cos(angle)), start: radius * (1 + Math.sin(angle)) }}
          >
            <Hop take={taps[avatar] ?? null}>
              <Avatar avatar={avatar} size={friend} />
            </Hop>
          </Touchable>
        );
      })}
    </View>
  );
}
