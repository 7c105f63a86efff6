import { Ot } from 'ot-builder';
import subsetFont from 'subset-font';
import { CHARACTERS } from './characters';

const { NameID } = Ot.Name;
const KEPT = {
  keepFeatures: ['ccmp', 'init', 'medi', 'fina', 'rlig', 'calt', 'liga', 'kern', 'mark', 'mkmk'],
  preserveNameIds: [NameID.Designer, NameID.LicenseDescription, NameID.LicenseInfoUrl],
};

/** Drops the characters and optional shapes that the app never asks for. ot-builder's own cut changes the kerning. */
export function cutDown(file: Buffer): Promise<Buffer> {
  return subsetFont(file, CHARACTERS, KEPT);
}
