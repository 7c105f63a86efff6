/** Which of `count` shelves holds a key. The content build files assets by it, and the app finds them by it. */
export function shelfOf(key: string, count: number): number {
  let hash = 0;
  for (let at = 0; at < key.length; at++) hash = (hash * 31 + key.charCodeAt(at)) >>> 0;
  return hash % count;
}
