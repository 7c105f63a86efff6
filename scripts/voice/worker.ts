// One single-threaded copy of the model, which answers each text from its parent with an MP3.
import { encodeMp3 } from '../sounds/mp3';
import { loadKokoro } from './kokoro';
import { bitrateOf } from './clipSpecs';
import { planOf } from './plan';
import { speak } from './speak';
import type { Reply } from './workerPool';

const model = loadKokoro(process.argv[2]);

process.on('message', async (text: string) => {
  let reply: Reply;
  try {
    reply = { mp3: await encodeMp3(await speak(planOf(text), await model), bitrateOf(text)) };
  } catch (error) {
    reply = { error: (error as Error).message };
  }
  process.send?.(reply);
});
