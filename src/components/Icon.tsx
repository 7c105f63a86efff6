import { memo, type JSX } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colours } from '../theme';

const SPEAKER = 'M3.5 9.5v5h3.5l4.5 4v-13l-4.5 4z';

export function starAt(left: number): string {
  return `M${left + 12} 3l2.8 5.7 6.2.9-4.5 4.4 1.1 6.2-5.6-2.9-5.6 2.9 1.1-6.2-4.5-4.4 6.2-.9z`;
}

/** Outlines on a 24 grid. Arrows are drawn for right-to-left reading and never mirrored. */
const OUTLINES = {
  back: 'M4 12h16m-7-7 7 7-7 7',
  next: 'M15 4.5 7.5 12l7.5 7.5',
  previous: 'M9 4.5l7.5 7.5L9 19.5',
  speaker: `${SPEAKER}M15 9a4.2 4.2 0 0 1 0 6m3-9a8.4 8.4 0 0 1 0 12`,
  muted: `${SPEAKER}M16 9.5l5 5m0-5-5 5`,
  check: 'M4.5 12.5l5 5 10-11',
  cross: 'M6 6l12 12m0-12L6 18',
  plus: 'M12 5v14M5 12h14',
  again: 'M19.5 12a7.5 7.5 0 1 1-2.6-5.7L19.5 9m0-5v5h-5',
  play: 'M17 5 6 12l11 7z',
  pencil: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  bin: 'M4 7h16M9.5 7V4h5v3M6.5 7l1 13h9l1-13',
  eraser: 'M8.5 20 3.5 15l11-11 6.5 6.5-9.5 9.5zM9 9.5l6.5 6.5M11.5 20H21',
  eye: 'M2.5 12c5-8.5 14-8.5 19 0-5 8.5-14 8.5-19 0zM12 9.4a2.6 2.6 0 1 0 0 5.2 2.6 2.6 0 0 0 0-5.2',
  grid: 'M4 4h6v6H4zm10 0h6v6h-6zM4 14h6v6H4zm10 0h6v6h-6z',
  lock: 'M5.5 11h13v9h-13zM8 11V8a4 4 0 0 1 8 0v3',
  star: starAt(0),
  gear: 'M10.3 3h3.4l.5 2.6 2.2 1.3 2.5-.9 1.7 3-2 1.7v2.6l2 1.7-1.7 3-2.5-.9-2.2 1.3-.5 2.6h-3.4l-.5-2.6-2.2-1.3-2.5.9-1.7-3 2-1.7v-2.6l-2-1.7 1.7-3 2.5.9 2.2-1.3zM12 9.6a2.4 2.4 0 1 0 0 4.8 2.4 2.4 0 0 0 0-4.8',
} as const;

export type IconName = keyof typeof OUTLINES;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  name,
  size = 30,
  colour = colours.primaryDeep,
  filled,
}: IconProps): JSX.Element {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={OUTLINES[name]}
        fill={filled ? colour : 'none'}
        stroke={colour}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
