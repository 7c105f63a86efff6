import fs from 'node:fs';

import { MPEGDecoder } from 'mpg123-decoder';
import { createEncoder } from 'wasm-media-encoders';
import { WaveFile } from 'wavefile';

import { RATE } from './wave';
import type { Wave } from './wave';

export type Bitrate = 32 | 48;

let encoder: ReturnType<typeof createEncoder<'audio/mpeg'>> | undefined;

export async function encodeMp3(wave: Wave, bitrate: Bitrate): Promise<Buffer> {
  encoder ??= createEncoder('audio/mpeg', fs.readFileSync(require.resolve('wasm-media-encoders/wasm/mp3')));
  const lame = await encoder;
  lame.configure({ channels: 1, sampleRate: RATE, outputSampleRate: RATE, bitrate });
  // The encoder reuses its output buffer, so each part is copied at once.
  return Buffer.concat([Buffer.from(lame.encode([wave])), Buffer.from(lame.finalize())]);
}

function monoAtRate(channels: ArrayLike<number>[], rate: number): Wave {
  const mono = new Float32Array(channels[0].length);
  for (const channel of channels) {
    for (let at = 0; at < mono.length; at++) mono[at] += channel[at] / channels.length;
  }
  if (rate === RATE) return mono;
  const file = new WaveFile();
  file.fromScratch(1, rate, '32f', mono);
  file.toSampleRate(RATE, { method: 'sinc' });
  return Float32Array.from(file.getSamples());
}

let decoder: MPEGDecoder | undefined;

export async function decodeMp3(bytes: Uint8Array): Promise<Wave> {
  decoder ??= new MPEGDecoder();
  await decoder.ready;
  await decoder.reset();
  const { channelData, sampleRate, samplesDecoded } = decoder.decode(bytes);
  if (samplesDecoded === 0) throw new Error('it is not an MP3 file');
  return monoAtRate(channelData, sampleRate);
}

export function decodeWav(bytes: Uint8Array): Wave {
  const file = new WaveFile(bytes);
  file.toBitDepth('32f');
  const samples: Float64Array | Float64Array[] = file.getSamples();
  return monoAtRate(Array.isArray(samples) ? samples : [samples], (file.fmt as { sampleRate: number }).sampleRate);
}
