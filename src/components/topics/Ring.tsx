import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTween } from '../../hooks/useTween';
import { colours } from '../../theme';
import { Badge } from '../Badge';

interface RingProps {
  percent: number;
  size: number;
  colour: string;
  label: string;
  testID: string;
  children: ReactNode;
}

const FILL_MS = 900;

export function Ring({ percent, size, colour, label, testID, children }: RingProps): JSX.Element {
  const shown = useTween(percent, FILL_MS);
  const [centre, stroke] = [size / 2, size * 0.075];
  const radius = centre - stroke / 2;
  const round = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth: stroke, fill: 'none' };
  return (
    <View
      testID={testID}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Svg width={size} height={size} style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
        <Circle {...circle} stroke={colours.surface} />
        {shown > 0 && (
          <Circle
            {...circle}
            stroke={percent === 100 ? colours.right : colour}
            strokeLinecap="round"
            strokeDasharray={[(round * shown) / 100, round]}
          />
        )}
      </Svg>
      {children}
      {shown === 100 && <Badge mark="check" size={size * 0.3} />}
    </View>
  );
}
