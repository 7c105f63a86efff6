import fs from 'node:fs';
import type { FontFile } from './files';
import { LIFT_STEP } from './markHeights';
import { shaperOf, type Placed } from './shape';

const MISSING_GLYPH = 0;

const inkOf = (glyphs: Placed[]): string => glyphs.map(({ ink }) => ink).join();

/** Gives a judge of whether the made font draws a text exactly as its source does, and with no need of a lift. */
export async function judgeOf({ source, made }: FontFile): Promise<(text: string) => string | undefined> {
  const [asDesigned, asMade] = await Promise.all([source, made].map((file) => shaperOf(fs.readFileSync(file))));
  return (text) => {
    const glyphs = asMade(text);
    if (glyphs.some(({ id }) => id === MISSING_GLYPH)) return 'has a character that the font lacks';
    if (inkOf(glyphs) !== inkOf(asDesigned(text))) return 'is not drawn as Scheherazade New draws it';
    if (glyphs.some(({ lift }) => Math.abs(lift) > LIFT_STEP / 2)) return 'has a mark that the font does not raise';
  };
}
