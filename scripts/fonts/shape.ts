/** A glyph as a text engine places it, in font units. */
export interface Placed {
  id: number;
  /** The left and top edges, width and height of its ink on the line. */
  ink: number[];
  /** How far the engine has to raise it. */
  lift: number;
}

/** Gives a text's glyphs in reading order. */
export type Shaper = (text: string) => Placed[];

/** HarfBuzz is what Chromium, WebKitGTK and Android shape text with. */
export async function shaperOf(file: Buffer): Promise<Shaper> {
  const harfbuzz = await import('harfbuzzjs');
  const font = new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(new Uint8Array(file).buffer)));
  const line = new harfbuzz.Buffer();
  return (text) => {
    line.reset();
    line.addText(text);
    line.setDirection(harfbuzz.Direction.RTL);
    line.setScript('Arab');
    harfbuzz.shape(font, line);
    const positions = line.getGlyphPositions();
    let pen = 0;
    const fromLeft = line.getGlyphInfos().map(({ codepoint: id }, index): Placed => {
      const { xOffset, yOffset, xAdvance } = positions[index];
      const { xBearing, yBearing, width, height } = font.glyphExtents(id)!;
      const ink = [pen + xOffset + xBearing, yOffset + yBearing, width, height];
      pen += xAdvance;
      return { id, ink, lift: yOffset };
    });
    return fromLeft.reverse();
  };
}
