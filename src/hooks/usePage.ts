import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_WIDTH, TOUCH, space } from '../theme';

export const HEADER_HEIGHT = TOUCH + 2 * space.sm;

export interface Page {
  width: number;
  height: number;
  /** A tablet or a large window, where things are drawn larger. */
  roomy: boolean;
}

/** The room inside a screen's margins and under its header, known before the first layout. */
export function usePage(): Page {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return {
    width: Math.min(width - left - right, PAGE_WIDTH) - 2 * space.md,
    height: height - top - bottom - HEADER_HEIGHT - space.md,
    roomy: Math.min(width, height) >= 600,
  };
}
