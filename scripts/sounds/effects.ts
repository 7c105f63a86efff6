// Makes the soft tones in assets/sounds: npx tsx scripts/sounds/effects.ts
import fs from 'node:fs';

import { inProject } from '../paths';
import { encodeMp3 } from './mp3';
import { LOUDNESS, RATE, SILENCE, levelled, ms, trimmed } from './wave';
import type { Wave } from './wave';

/** `at` and `ring` are in milliseconds. `glide` is where the pitch ends, as a multiple of `hz`. */
interface Note {
  hz: number;
  at: number;
  ring: number;
  glide?: number;
}

const [E4, G4, C5, E5, G5, C6, E6] = [330, 392, 523, 659, 784, 1047, 1319];

function run(pitches: number[], step: number, ring: number, start = 0): Note[] {
  return pitches.map((hz, order) => ({ hz, at: start + order * step, ring }));
}

const EFFECTS: Record<string, Note[]> = {
  right: run([G5, C6], 90, 320),
  wrong: run([G4, E4], 130, 260),
  pop: [{ hz: 380, at: 0, ring: 110, glide: 3 }],
  cheer: run([C5, E5, G5, C6], 80, 360),
  finish: [...run([C5, E5, G5], 130, 380), ...run([G5, C6, E6], 25, 850, 420)],
};

/** Each note is a sine with a faint octave, struck softly and dying away. */
function played(notes: Note[]): Wave {
  const wave = new Float32Array(ms(Math.max(...notes.map(({ at, ring }) => at + ring))));
  for (const { hz, at, ring, glide = 1 } of notes) {
    let phase = 0;
    for (let time = 0; time < ms(ring); time++) {
      const progress = time / ms(ring);
      phase += (2 * Math.PI * hz * glide ** progress) / RATE;
      const envelope = Math.min(1, time / ms(8)) * Math.exp(-3 * progress) * (1 - progress);
      wave[ms(at) + time] += envelope * (Math.sin(phase) + 0.15 * Math.sin(2 * phase));
    }
  }
  return wave;
}

async function main(): Promise<void> {
  for (const [name, notes] of Object.entries(EFFECTS)) {
    const wave = trimmed(levelled(played(notes), LOUDNESS - 4), SILENCE);
    fs.writeFileSync(inProject('assets/sounds', `effect_${name}.mp3`), await encodeMp3(wave, 48));
  }
}

void main();
