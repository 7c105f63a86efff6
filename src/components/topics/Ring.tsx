import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTween } from './useTween';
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
  const [centre, stroke] = [size / 2, Math.round(size * 0.075)];
  const radius = centre - stroke / 2;
  const round = 2 * Math.PI * radius;
  // An empty or full ring is only a border, which is far cheaper to draw 41 times.
  const track = {
    width: size,
    height: size,
    borderRadius: centre,
    borderWidth: stroke,
    borderColor: shown === 100 ? colours.right : colours.surface,
  };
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
      <View style={[track, { position: 'absolute' }]} />
      {shown > 0 && shown < 100 && (
        <Svg width={size} height={size} style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
          <Circle
            cx={centre}
            cy={centre}
            r={radius}
            fill="none"
            stroke={colour}
            strokeWidth={stroke}
            strokeLinecap="round"
            strokeDasharray={[(round * shown) / 100, round]}
          />
        </Svg>
      )}
      {children}
      {shown === 100 && <Badge mark="check" size={size * 0.3} />}
    </View>
  );
}
