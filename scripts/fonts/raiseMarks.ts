import { Ot } from 'ot-builder';
import { markHeights, type RaisedMark } from './markHeights';
import { raisedCopy } from './raisedCopy';
import { shaperOf } from './shape';
import { writeFont, type Font } from './tables';

/**
 * WebKitGTK draws every glyph of a line at one height, whatever lift the font asks for. It does swap glyphs, so
 * this has the font swap each mark for a copy that already stands at the height that its letter needs.
 */
export async function raiseMarks(font: Font): Promise<void> {
  const glyphs = [...font.glyphs.decideOrder()];
  const isMark = (id: number): boolean => font.gdef!.glyphClassDef!.get(glyphs[id]) === Ot.Gdef.GlyphClass.Mark;
  const heights = markHeights(await shaperOf(writeFont(font)), isMark);

  const swaps = new Map<number, Ot.Gsub.Single>();
  function copyOf({ id, lift }: RaisedMark): Ot.Glyph {
    if (!swaps.has(lift)) swaps.set(lift, new Ot.Gsub.Single());
    const { mapping } = swaps.get(lift)!;
    if (!mapping.has(glyphs[id])) mapping.set(glyphs[id], raisedCopy(font, glyphs[id], lift));
    return mapping.get(glyphs[id])!;
  }
  const copies = new Set(heights.map(({ mark }) => copyOf(mark)));

  const anyOf = (ids: number[]): Set<Ot.Glyph> => new Set(ids.map((id) => glyphs[id]));
  const rules = heights.map(({ letters, earlier, mark, before }) => {
    const after = [anyOf(letters), ...earlier.map((other) => new Set([copyOf(other)]))];
    return {
      match: [...after, anyOf([mark.id]), ...(before.length ? [anyOf(before)] : [])],
      inputBegins: after.length,
      inputEnds: after.length + 1,
      applications: [{ at: 0, apply: swaps.get(mark.lift)! }],
    };
  });

  const chooser = new Ot.Gsub.Chaining({ rules });
  font.glyphs = Ot.ListGlyphStoreFactory.createStoreFromList([...glyphs, ...copies]);
  font.gsub!.lookups.push(chooser, ...swaps.values());
  // Engines apply this feature last, so the font's own swaps never meet a copy.
  for (const { tag, lookups } of font.gsub!.features) if (tag === 'liga') lookups.push(chooser);
  // A mark on a bare tatweel belongs to no script, and would miss the Arabic rules.
  font.gsub!.scripts.set('DFLT', font.gsub!.scripts.get('arab')!);
}
