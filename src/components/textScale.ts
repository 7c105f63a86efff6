import { PixelRatio } from 'react-native';

/**
 * A font size under the system's text size, grown by no more than `most`.
 * Android's own scaling caps the font but not its line height, which then bursts its box.
 */
export function scaledSize(size: number, most: number): number {
  return Math.floor(size * Math.min(PixelRatio.getFontScale(), most));
}

/** How far taught sentences follow the system's text size. */
export function taughtTextScale(): number {
  return Math.min(Math.max(PixelRatio.getFontScale(), 1), 1.3);
}
