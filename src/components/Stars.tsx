import type { JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../content/shell';
import { colours } from '../theme';
import { Icon } from './Icon';

interface StarsProps {
  count: number;
  size?: number;
  testID?: string;
}

/** Earned stars are filled and the rest are outlines, so the count never rests on colour. */
export function Stars({ count, size = 22, testID }: StarsProps): JSX.Element {
  return (
    <View
      accessible
      testID={testID}
      role="progressbar"
      aria-label={labels.app.stars}
      aria-valuemin={0}
      aria-valuemax={3}
      aria-valuenow={count}
      style={{ flexDirection: 'row' }}
    >
      {[1, 2, 3].map((star) => (
        <Icon
          key={star}
          name="star"
          size={size}
          filled={star <= count}
          colour={star <= count ? colours.star : colours.unearned}
        />
      ))}
    </View>
  );
}
