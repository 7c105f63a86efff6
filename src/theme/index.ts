import type { TopicGroup } from '../contracts/topic';

export const colours = {
  primary: '#6C63FF',
  /** The step of violet that carries white text, or is text on white, at 4.5:1. */
  primaryDeep: '#4B44CC',
  primaryPale: '#ECEBFF',
  accent: '#FF6B6B',
  /** The lit part of a word. */
  lit: '#D1242F',
  right: '#1B7F3B',
  rightPale: '#DFF5E3',
  wrong: '#C62828',
  wrongPale: '#FFE5E3',
  star: '#FFB300',
  starPale: '#FFF3D1',
  unearned: 'rgba(26, 26, 46, 0.28)',
  ground: '#FAFAFA',
  surface: '#FFFFFF',
  ink: '#1A1A2E',
  inkSoft: '#565D6B',
  line: '#E0E2EA',
  veil: 'rgba(26, 26, 46, 0.55)',
} as const;

export interface Tint {
  /** A ground dark enough for clouds and teeth to show on. */
  pale: string;
  deep: string;
}

export const tints: Record<TopicGroup, Tint> = {
  language: { pale: '#E4E2FF', deep: '#4B44CC' },
  home: { pale: '#FFE8D1', deep: '#B4500A' },
  concepts: { pale: '#DAEEF9', deep: '#0B6A96' },
  time: { pale: '#FCEFC0', deep: '#8A6200' },
  activities: { pale: '#D8F2DD', deep: '#1B7F3B' },
  people: { pale: '#FFE1E4', deep: '#BF2D4A' },
  things: { pale: '#DCE6FF', deep: '#2D55C4' },
  animals: { pale: '#E6F2CB', deep: '#52730D' },
  world: { pale: '#D2F1EE', deep: '#0A736B' },
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radii = { sm: 8, md: 16, lg: 24, round: 999 } as const;

/** The least side of anything that can be tapped. */
export const TOUCH = 64;
/** Content stays this narrow on tablets and in wide windows. */
export const PAGE_WIDTH = 840;

export const softShadow = '0px 2px 8px rgba(26, 26, 46, 0.1)';

/** Line heights are multiples of the size, and leave room for stacked marks. */
export const fonts = {
  /** Drawn at `scale` times its size, so that the font's own line, 2.04 high, fits ours: iOS centres it only then. */
  label: { family: 'HurufiNaskhSemiBold', lineHeight: 2, scale: 0.92 },
  taught: { family: 'HurufiNaskhMedium', lineHeight: 2.4 },
} as const;

export const textSizes = { hero: 34, title: 24, heading: 20, body: 18, caption: 15 } as const;
