import type { Attributes } from '../attributes';
import { choose } from './choose';

export interface Look {
  adult: boolean;
  female: boolean;
  elderly: boolean;
  /** How far a skirt reaches down the shin, from 0 to 1; undefined for a shirt and trousers. */
  hem?: number;
  /** How much of the arm the sleeve covers, from 0 to 1. */
  sleeve: number;
  top: string;
  bottom: string;
  hair: string;
  shoes?: string;
  hijab?: string;
  cap?: string;
  glasses: boolean;
}

const AGED = { outfit: 'robe', shoes: '#5D4037', hair: '#DADDE1', glasses: 'true' };
const CAST: Record<string, Attributes> = {
  boy: { outfit: 'shirt', top: '#FF7043', bottom: '#3F6FC4', shoes: '#E53935' },
  girl: { outfit: 'dress', top: '#F0629B', bottom: '#7E57C2', shoes: '#FFB300' },
  man: { outfit: 'shirt', top: '#26A69A', bottom: '#546E7A', shoes: '#5D4037' },
  woman: { outfit: 'robe', top: '#8E6BD1', bottom: '#5E4A8C', shoes: '#5D4037', hijab: '#F48FB1' },
  grandfather: { ...AGED, top: '#8D6E63', bottom: '#546E7A' },
  grandmother: { ...AGED, top: '#AB47BC', bottom: '#5E4A8C', hijab: '#5C7FA8' },
};
const THOBE = { top: '#FFFFFF', bottom: '#E3E9F2' };
const HEMS = { shirt: undefined, dress: 0, robe: 0.88, thobe: 0.82 };
const SLEEVES = { long: 1, rolled: 0.38, short: 0.3 };

const worn = (colour?: string): string | undefined => (colour === 'none' ? undefined : colour);

export function lookOf(attributes: Attributes): Look {
  const { who = 'boy' } = attributes;
  const all: Attributes = { ...choose(CAST, who), ...(attributes.outfit === 'thobe' && THOBE), ...attributes };
  const { outfit = '', sleeves = 'long', top = '', bottom = '', hair = '#47302A' } = all;
  return {
    adult: who !== 'boy' && who !== 'girl',
    female: ['girl', 'woman', 'grandmother'].includes(who),
    elderly: who.startsWith('grand'),
    hem: choose(HEMS, outfit),
    sleeve: choose(SLEEVES, sleeves),
    top,
    bottom,
    hair,
    shoes: worn(all.shoes),
    hijab: worn(all.hijab),
    cap: worn(all.cap),
    glasses: all.glasses === 'true',
  };
}
