import type { JSX } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { labels } from '../content/labels';
import { colours } from '../theme';
import { starAt } from './Icon';

interface StarsProps {
  count: number;
  size?: number;
  testID?: string;
}

/** From right to left, in one drawing, since long lists show dozens of these. */
const OUTLINES = [48, 24, 0].map(starAt);
const PEN = { strokeWidth: 2.2, strokeLinejoin: 'round' } as const;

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
    >
      <Svg width={3 * size} height={size} viewBox="0 0 72 24" aria-hidden>
        {count > 0 && <Path {...PEN} d={OUTLINES.slice(0, count).join('')} fill={colours.star} stroke={colours.star} />}
        {count < 3 && <Path {...PEN} d={OUTLINES.slice(count).join('')} fill="none" stroke={colours.unearned} />}
      </Svg>
    </View>
  );
}
