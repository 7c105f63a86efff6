/** `withheld` is a browser's refusal before the first tap, which says nothing against the clip. */
export type Ending = 'finished' | 'failed' | 'withheld';

/** What the narrator needs from the device. */
export interface Speaker {
  /** Makes the players ahead of the first clip. */
  prepare: () => void;
  /** Loads a clip that is likely to be played soon. The last six clips cued or played start at once. */
  cue: (clip: string) => void;
  /** Stops the last clip, whose `onEnd` is then never called. A clip that is refused or stalls has failed. */
  play: (clip: string, rate: number, onEnd: (ending: Ending) => void) => void;
  stop: () => void;
  /** Plays over the narration without stopping it. */
  playEffect: (clip: string) => void;
}

/** One lasting player of the platform. */
export interface Player {
  load: (asset: number) => void;
  /** Whether what it last loaded can be started without loading it again. */
  isUsable: () => boolean;
  start: (rate: number, onEnd: (ending: Ending) => void) => void;
  /** Pauses and goes back to the clip's start. The last `onEnd` is not called after this. */
  rewind: () => void;
  seconds: () => number;
}
