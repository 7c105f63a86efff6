export type Ending = 'finished' | 'failed';

/** What the narrator needs from the device. */
export interface Speaker {
  /** Makes the players ahead of the first clip. */
  prepare: () => void;
  /** Loads a clip that is likely to be played next, so that it can start at once. */
  cue: (clip: string) => void;
  /** Stops the last clip, whose `onEnd` is then never called. */
  play: (clip: string, rate: number, onEnd: (ending: Ending) => void) => void;
  stop: () => void;
  /** Plays over the narration without stopping it. */
  playEffect: (clip: string) => void;
}
