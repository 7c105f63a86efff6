import { shelfOf } from '../rules/shelves';
import { interfaceImages } from './generated/labels';

let media: typeof import('./generated/media') | undefined;

export function isMediaLoaded(): boolean {
  return media !== undefined;
}

/** The tables of thousands of assets stay off the first screen's path. */
export async function loadMedia(): Promise<void> {
  media ??= await import('./generated/media');
}

function lookUp(table: 'images' | 'clips', key: string): number | undefined {
  const shelves = media?.[table];
  return shelves?.[shelfOf(key, shelves.length)](key);
}

export function imageAsset(image: string): number | undefined {
  return interfaceImages[image]?.() ?? lookUp('images', image);
}

/** A clip is named by the text it says, or like `effect-right` or `animal-lion`. */
export function clipAsset(clip: string): number | undefined {
  return lookUp('clips', clip);
}
