import licences from './generated/licences.json';

export const LICENCES: readonly { name: string; text: string }[] = licences;
