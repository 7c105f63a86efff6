import type { Item, TopicSummary } from '../contracts/topic';
import { itemsByTopic } from './generated/items';
import summaries from './generated/topics.json';

export const TOPICS = summaries as TopicSummary[];

export function topicById(topicId: string): TopicSummary {
  const topic = TOPICS.find(({ id }) => id === topicId);
  if (!topic) throw new Error(`There is no topic "${topicId}"`);
  return topic;
}

/** A topic's words are read only when it is first opened. */
export function itemsOf(topicId: string): Item[] {
  return itemsByTopic[topicById(topicId).id]?.() as Item[];
}
