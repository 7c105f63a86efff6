/** The 28 letters in the alphabet's order. A letter goes by this id everywhere: card, lesson, guide and record. */
export const LETTERS = {
  alif: 'ا',
  baa: 'ب',
  taa: 'ت',
  thaa: 'ث',
  jeem: 'ج',
  hhaa: 'ح',
  khaa: 'خ',
  daal: 'د',
  dhaal: 'ذ',
  raa: 'ر',
  zaay: 'ز',
  seen: 'س',
  sheen: 'ش',
  saad: 'ص',
  daad: 'ض',
  ttaa: 'ط',
  dhaa: 'ظ',
  ain: 'ع',
  ghain: 'غ',
  faa: 'ف',
  qaaf: 'ق',
  kaaf: 'ك',
  laam: 'ل',
  meem: 'م',
  noon: 'ن',
  haa: 'ه',
  waaw: 'و',
  yaa: 'ي',
} as const;

export type LetterId = keyof typeof LETTERS;

export const LETTER_IDS = Object.keys(LETTERS) as LetterId[];

export function isLetterId(id: string): id is LetterId {
  return Object.hasOwn(LETTERS, id);
}

export function letterIdOf(letter: string): LetterId | undefined {
  return LETTER_IDS.find((id) => LETTERS[id] === letter);
}
