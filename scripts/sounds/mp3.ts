import fs from 'node:fs';

import { createEncoder } from 'wasm-media-encoders';

import { RATE } from './wave';
import type { Wave } from './wave';

export type Bitrate = 24 | 32 | 40 | 48;

let encoder: ReturnType<typeof createEncoder<'audio/mpeg'>> | undefined;

export async function encodeMp3(wave: Wave, bitrate: Bitrate): Promise<Buffer> {
  encoder ??= createEncoder('audio/mpeg', fs.readFileSync(require.resolve('wasm-media-encoders/wasm/mp3')));
  const lame = await encoder;
  lame.configure({ channels: 1, sampleRate: RATE, outputSampleRate: RATE, bitrate });
  // The encoder reuses its output buffer, so each part is copied at once.
  return Buffer.concat([Buffer.from(lame.encode([wave])), Buffer.from(lame.finalize())]);
}
