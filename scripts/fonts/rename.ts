import { Ot } from 'ot-builder';
import type { Font } from './tables';

const { NameID } = Ot.Name;

/** The licence reserves "Scheherazade" and "SIL" for the unchanged font. */
export function rename({ name }: Font, weight: string): void {
  const fullName = `Hurufi Naskh ${weight}`;
  const names = new Map([
    [NameID.LegacyFamily, fullName],
    [NameID.UniqueFontId, fullName],
    [NameID.FullFontName, fullName],
    [NameID.PostscriptName, `HurufiNaskh-${weight}`],
  ]);
  name!.records = name!.records.map((record) => ({ ...record, value: names.get(record.nameID) ?? record.value }));
}
