import { fork } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import path from 'node:path';

/** Turns texts into MP3s, `size` of them at a time. */
export interface WorkerPool {
  size: number;
  say: (text: string, worker: number) => Promise<Uint8Array>;
  close: () => void;
}

export type Reply = { mp3: Uint8Array } | { error: string };

/** Loading the model costs about as much as this many clips. */
const CLIPS_PER_WORKER = 15;
const BYTES_PER_WORKER = 2 * 2 ** 30;

/** One process a core, since the model gains little from threads. */
export function startWorkers(model: string, count: number): WorkerPool {
  const room = Math.ceil(os.totalmem() / 2 / BYTES_PER_WORKER);
  const size = Math.min(os.availableParallelism(), room, Math.ceil(count / CLIPS_PER_WORKER));
  const workers = Array.from({ length: size }, () => {
    const worker = fork(path.join(__dirname, 'worker.ts'), [model], { serialization: 'advanced' });
    return worker.on('exit', (code, signal) => {
      if (worker.killed) return;
      console.error(`The voice stopped (${signal ?? `exit code ${code}`}). Run the command again to carry on.`);
      process.exit(1);
    });
  });
  return {
    size,
    async say(text, worker) {
      workers[worker].send(text);
      const [reply] = (await once(workers[worker], 'message')) as [Reply];
      if ('error' in reply) throw new Error(reply.error);
      return reply.mp3;
    },
    close: () => workers.forEach((worker) => worker.kill()),
  };
}

/** Hands each item to the next free worker, then closes the pool. */
export async function shareOut<Item>(
  pool: WorkerPool,
  items: Item[],
  work: (item: Item, worker: number) => Promise<void>,
): Promise<void> {
  const waiting = items.values();
  await Promise.all(
    Array.from({ length: pool.size }, async (_, worker) => {
      for (const item of waiting) await work(item, worker);
    }),
  );
  pool.close();
}
