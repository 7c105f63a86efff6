import { FontIo, Ot } from 'ot-builder';

export type Font = Ot.Font<Ot.ListGlyphStore>;

export function readFont(file: Buffer): Font {
  return FontIo.readFont(FontIo.readSfntOtf(file), Ot.ListGlyphStoreFactory);
}

export function writeFont(font: Font): Buffer {
  return FontIo.writeSfntOtf(FontIo.writeFont(font));
}
