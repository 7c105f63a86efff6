import { colours } from '../theme';

export const VARIANTS = {
  primary: { ground: colours.primaryDeep, ink: colours.surface },
  secondary: { ground: colours.primaryPale, ink: colours.primaryDeep },
  quiet: { ground: 'transparent', ink: colours.primaryDeep },
  /** Leads to where stars are earned. */
  gold: { ground: colours.star, ink: colours.ink },
  danger: { ground: colours.wrong, ink: colours.surface },
} as const;

export type Variant = keyof typeof VARIANTS;
