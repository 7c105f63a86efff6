// Extracts the animal recordings in assets/sounds. Needs ffmpeg, unzip and two Debian packages unpacked in one folder:
//   apt-get download scratch 0ad-data && for deb in *.deb; do dpkg-deb -x "$deb" FOLDER; done
//   npx tsx scripts/sounds/animals.ts FOLDER
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { inProject } from '../paths';
import { encodeMp3 } from './mp3';
import { LOUDNESS, RATE, joined, levelled, silence, trimmed } from './wave';

interface Source {
  /** An .ogg is from 0 A.D., anything else from Scratch. */
  file: string;
  /** A very short call is repeated. */
  times?: number;
  seconds?: number;
}

const SOURCES: Record<string, Source> = {
  bird: { file: 'Bird.wav', times: 3 },
  camel: { file: 'camel_10.ogg', times: 3 },
  cat: { file: 'Meow.wav', times: 2 },
  cow: { file: 'cattle_01.ogg' },
  cricket: { file: 'Cricket.wav', times: 4 },
  dog: { file: 'Dog1.wav', times: 3 },
  duck: { file: 'Duck.wav', times: 3 },
  elephant: { file: 'elephant_attack1.ogg' },
  goose: { file: 'Goose.wav', times: 3 },
  hen: { file: 'chicken_12.ogg' },
  horse: { file: 'Horse.wav' },
  lion: { file: 'lion_attack1.ogg', seconds: 2.6 },
  owl: { file: 'Owl.wav', times: 2 },
  rooster: { file: 'Rooster.wav' },
  sheep: { file: 'sheep_10.ogg' },
  wolf: { file: 'WolfHowl.wav' },
};

function original(folder: string, file: string): Buffer {
  if (!file.endsWith('.ogg')) return fs.readFileSync(path.join(folder, 'usr/share/scratch/Media/Sounds/Animal', file));
  const archive = path.join(folder, 'usr/share/games/0ad/mods/public/public.zip');
  return execFileSync('unzip', ['-p', archive, `audio/actor/fauna/animal/${file}`]);
}

async function main(folder: string): Promise<void> {
  for (const [animal, { file, times = 1, seconds = 4 }] of Object.entries(SOURCES)) {
    const options = `-v error -i - -t ${seconds} -ac 1 -ar ${RATE} -f f32le -`.split(' ');
    const samples = new Uint8Array(execFileSync('ffmpeg', options, { input: original(folder, file) }));
    const call = trimmed(levelled(new Float32Array(samples.buffer), LOUDNESS - 1), 0.01);
    const calls = joined(Array.from({ length: times }, () => [call, silence(200)]).flat());
    fs.writeFileSync(inProject('assets/sounds', `animal_${animal}.mp3`), await encodeMp3(calls, 48));
  }
}

void main(process.argv[2]);
