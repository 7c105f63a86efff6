import type { Question } from '../contracts/exercise';
import type { Answer } from './answers';

function spoken(...texts: (string | undefined)[]): string[] {
  return texts.flatMap((text) => text ?? []);
}

function nameOf({ options }: Question, answer: Answer): string | undefined {
  return options.find(({ id }) => id === answer)?.sayAr;
}

/** The whole question. Bins are read out for a child who can't read, since their names give nothing away. */
export function questionClips({ type, promptAr, subject, options, namesOptions }: Question): string[] {
  const names = namesOptions || type === 'classify' ? options.map(({ sayAr }) => sayAr) : [];
  return spoken(promptAr, ...names, subject?.sayAr);
}

/** A prompt that was just heard is skipped, unless nothing else would be said. */
export function openingClips(question: Question, promptHeard: boolean): string[] {
  const subject = question.subject?.sayAr;
  return promptHeard && subject ? [subject] : questionClips(question);
}

/** Names what was touched and asks again, so that the last word heard is the right one. */
export function missClips(question: Question, given: Answer, notThisAr: string): string[] {
  return spoken(nameOf(question, given) ?? notThisAr, question.promptAr, question.subject?.sayAr);
}

/** What is said once the question is solved. */
export function confirmationOf(question: Question): string | undefined {
  return question.solvedAr ?? question.subject?.sayAr ?? nameOf(question, question.answer);
}
