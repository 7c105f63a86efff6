import { withoutJoins } from '../arabic/joining';
import { isRude, rudeWordFrom } from '../arabic/rude';
import type { Question } from '../contracts/exercise';

/** Something rude that the question shows or says, or that a child could make it show. */
export function rudeTextIn(question: Question): string | undefined {
  const { subject, options } = question;
  const labels = options.flatMap(({ label }) => label ?? []);
  const texts = [subject, ...options].flatMap((visual) => [visual?.label ?? '', visual?.sayAr ?? '']);
  if (question.type === 'missing-letter') {
    const { before, after } = question;
    texts.push(before, after, ...labels.map((label) => before + withoutJoins(label) + after));
  }
  const isTiled = question.type === 'order-letters' || question.type === 'build-word';
  return texts.find(isRude) ?? (isTiled ? rudeWordFrom(labels) : undefined);
}
