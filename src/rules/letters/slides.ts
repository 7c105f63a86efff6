import type { Visual } from '../../contracts/visual';
import type { Lesson, Slide } from '../../contracts/lesson';

/** A child who seems to know a letter is shown only its name and its forms. A sign's lesson is never cut. */
export function briefSlides({ letterId, slides }: Lesson): Slide[] {
  return letterId ? slides.filter(({ letterForms }, at) => at === 0 || letterForms) : slides;
}

/** Two letters side by side, and then a word of each, from the opening slides of their lessons. */
export function comparisonSlides(lessons: readonly Lesson[], lettersAr: string, wordsAr: string): Slide[] {
  const ofEach = (at: number): Visual[] => lessons.flatMap(({ slides }) => slides[0].examples?.at(at) ?? []);
  return [
    { textAr: lettersAr, examples: ofEach(0) },
    { textAr: wordsAr, examples: ofEach(-1) },
  ];
}
