import type { Slide } from '../contracts/lesson';

/** The slide's text, then each example. */
export function clipsOfSlide({ textAr, examples = [] }: Slide): string[] {
  return [textAr, ...examples.flatMap(({ sayAr }) => sayAr ?? [])];
}

/** An update may have shortened the lesson since the slide was saved. */
export function resumeSlide(lastSlide: number | undefined, slides: number): number {
  return Math.min(lastSlide ?? 0, slides - 1);
}
