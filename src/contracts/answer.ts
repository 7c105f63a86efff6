export const WORD_SKILLS = ['hear', 'read'] as const;
export const LETTER_SKILLS = ['name', 'sounds', 'shapes'] as const;

export type LetterSkill = (typeof LETTER_SKILLS)[number];
export type Skill = (typeof WORD_SKILLS)[number] | LetterSkill;

/** One thing that can be learnt. A letter goes by its id in the alphabet topic. */
export interface Tested {
  itemId: string;
  skill: Skill;
}

/** What every activity reports about a child's first try at a word or a letter. */
export interface FirstTry extends Tested {
  right: boolean;
  /** How many answers were possible. */
  choices: number;
  /** The answer was hinted, or its target was printed because it could not be heard. */
  helped?: boolean;
  /** It was given against the clock, in a game. */
  timed?: boolean;
  /** The item that was picked instead. */
  mistakenFor?: string;
}
