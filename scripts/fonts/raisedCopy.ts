import { Ot } from 'ot-builder';
import type { Font } from './tables';

type Anchors = Ot.Gpos.MarkRecord['markAnchors'];

/** A mark drawn higher in its own box. Its anchors rise with it, so a sound engine puts its ink where it was. */
export function raisedCopy({ gdef, gsub, gpos }: Font, mark: Ot.Glyph, lift: number): Ot.Glyph {
  const copy = new Ot.Glyph();
  copy.horizontal = mark.horizontal;
  copy.geometry = new Ot.Glyph.TtReference(mark, Ot.Glyph.Transform2X3.Translate(0, lift));

  const raised = (anchors: Anchors): Anchors =>
    anchors.map((anchor) => anchor && { x: anchor.x, y: Ot.Var.Ops.add(anchor.y, lift) });
  function join(group?: Set<Ot.Glyph> | null): void {
    if (group?.has(mark)) group.add(copy);
  }
  function inherit<Value>(table?: Map<Ot.Glyph, Value> | null, change = (value: Value): Value => value): void {
    if (table?.has(mark)) table.set(copy, change(table.get(mark)!));
  }

  inherit(gdef!.glyphClassDef);
  inherit(gdef!.markAttachClassDef);
  gdef!.markGlyphSets?.forEach(join);
  for (const { ignoreGlyphs } of [...gsub!.lookups, ...gpos!.lookups]) join(ignoreGlyphs);
  for (const lookup of gpos!.lookups) {
    if ('rules' in lookup) lookup.rules.flatMap(({ match }) => match).forEach(join);
    if ('marks' in lookup) inherit(lookup.marks, ({ markAnchors }) => ({ markAnchors: raised(markAnchors) }));
    if ('baseMarks' in lookup) inherit(lookup.baseMarks, ({ baseAnchors }) => ({ baseAnchors: raised(baseAnchors) }));
    if (lookup.type === Ot.Gpos.LookupType.Single) inherit(lookup.adjustments);
  }
  return copy;
}
