export { HEAVY_LAM, isLong, isVowel } from './phonemes';
export type { Phoneme as Phone, Sound } from './phonemes';
