import type { ConfusedSounds } from '../rules/confusedSounds';
import pairs from './generated/confusedSounds.json';

export const CONFUSED_SOUNDS: ConfusedSounds = pairs;
