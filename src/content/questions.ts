import type { Question } from '../contracts/exercise';
import type { Day } from '../contracts/memory';
import type { Progress } from '../contracts/records';
import type { TopicSummary } from '../contracts/topic';
import { hearQuestion, wordsToAsk, type QuizSource } from '../rules/quiz';
import type { Random } from '../rules/random';
import { CONFUSED_SOUNDS } from './confusedSounds';
import { labels } from './labels';
import { itemsOf, topicById } from './topics';

function quizSource({ id, showWords }: TopicSummary): QuizSource {
  return { items: itemsOf(id), showWords, promptAr: labels.runner.findPicture, confusedSounds: CONFUSED_SOUNDS };
}

export function topicQuestions(topicId: string, progress: Progress, today: Day, random: Random): Question[] {
  const source = quizSource(topicById(topicId));
  return wordsToAsk(source.items, progress, today, random).map((item) => hearQuestion(item, source, random));
}
