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

let topicsByItem: Map<string, TopicSummary> | undefined;

/** Nothing for a retired id. */
export function topicOfItem(itemId: string): TopicSummary | undefined {
  topicsByItem ??= new Map(TOPICS.flatMap((topic) => topic.itemIds.map((id) => [id, topic])));
  return topicsByItem.get(itemId);
}

export function itemById(itemId: string): Item {
  const topic = topicOfItem(itemId);
  if (!topic) throw new Error(`There is no item "${itemId}"`);
  return itemsOf(topic.id)[topic.itemIds.indexOf(itemId)];
}
