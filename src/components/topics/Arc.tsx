import type { JSX } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTween } from './useTween';

interface ArcProps {
  percent: number;
  size: number;
  stroke: number;
  colour: string;
  /** The colour of the part that is not filled. */
  track?: string;
  label: string;
  testID: string;
}

const FILL_MS = 900;

/** One ring that fills. An empty or full one is only a border, which is far cheaper to draw 41 times. */
export function Arc({ percent, size, stroke, colour, track = 'transparent', label, testID }: ArcProps): JSX.Element {
  const shown = useTween(percent, FILL_MS);
  const centre = size / 2;
  const radius = centre - stroke / 2;
  const round = 2 * Math.PI * radius;
  const border = { borderRadius: centre, borderWidth: stroke, borderColor: shown === 100 ? colour : track };
  return (
    <View
      testID={testID}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        border,
        { position: 'absolute', width: size, height: size, alignItems: 'center', justifyContent: 'center' },
      ]}
    >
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
    </View>
  );
}
