import type { AudioData } from 'audio-decode';
import { WaveFile } from 'wavefile';

import { RATE } from './wave';
import type { Wave } from './wave';

export function encodeWav(wave: Wave): Uint8Array {
  const file = new WaveFile();
  file.fromScratch(1, RATE, '32f', wave);
  file.toBitDepth('16');
  return file.toBuffer();
}

function monoAtRate({ channelData: channels, sampleRate: rate }: AudioData): Wave {
  if (!channels[0]?.length) throw new Error('it cannot be read as sound (it has no samples)');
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

/** The format is told from the bytes, since a file's name may be wrong. */
export async function decodeSound(bytes: Uint8Array): Promise<Wave> {
  const { default: decode } = await import('audio-decode');
  return decode(bytes).then(monoAtRate, (error: Error) => {
    throw new Error(`it cannot be read as sound (${error.message})`);
  });
}

/** Decodes MP3 files one after another. Starting a decoder costs over ten times as much as decoding a clip. */
export async function openMp3Decoder(): Promise<(bytes: Uint8Array) => Promise<Wave>> {
  const { default: decode } = await import('audio-decode');
  const stream = await decode.mp3();
  return async (bytes) => monoAtRate(await stream(bytes));
}
