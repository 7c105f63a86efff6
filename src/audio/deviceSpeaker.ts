import { isMediaLoaded, loadMedia } from '../content/media';
import { createPlayerPool, type PlayerPool } from './playerPool';
import type { Ending, Speaker } from './speaker';

type Pools = Record<'voice' | 'effects', PlayerPool>;

let made: Pools | undefined;
let turn = 0;

/** Android goes silent after about 40 players, so eight serve the whole app. */
function pools(): Pools {
  return (made ??= { voice: createPlayerPool(6), effects: createPlayerPool(2) });
}

function stop(): void {
  turn++;
  made?.voice.stop();
}

function play(clip: string, rate: number, onEnd: (ending: Ending) => void): void {
  stop();
  // Made before any waiting, while the tap that lets a browser's players sound is still fresh.
  const { voice } = pools();
  if (isMediaLoaded()) return voice.play(clip, rate, onEnd);
  const mine = turn;
  loadMedia().then(
    () => mine === turn && voice.play(clip, rate, onEnd),
    () => mine === turn && onEnd('failed'),
  );
}

export const deviceSpeaker: Speaker = {
  prepare: () => void pools(),
  cue: (clip) => pools().voice.cue(clip),
  play,
  stop,
  playEffect: (clip) => pools().effects.play(clip, 1, () => undefined),
};
