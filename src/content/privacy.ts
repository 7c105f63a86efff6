import policy from '../../content/privacy.json';

/** The privacy policy in each of its languages. It is for parents to read, so it has no vowel marks and no clips. */
export const PRIVACY_POLICY = policy as { lang: string; dir: 'rtl' | 'ltr'; title: string; paragraphs: string[] }[];
