import { clipAsset } from '../content/media';
import { createPlayer } from './player';
import type { Ending, Player, Speaker } from './speaker';
import { watchForStall } from './stall';

export type PlayerPool = Pick<Speaker, 'cue' | 'play' | 'stop'>;

interface Holder {
  player: Player;
  clip?: string;
}

/** A few lasting players that sound one at a time, and keep the latest clips loaded. */
export function createPlayerPool(size: number): PlayerPool {
  /** The one used longest ago is first. */
  let holders: Holder[] = Array.from({ length: size }, () => ({ player: createPlayer() }));
  let sounding: { holder: Holder; stopWatching: () => void } | undefined;

  function hold(clip: string): Holder | undefined {
    const asset = clipAsset(clip);
    if (asset === undefined) return undefined;
    const [oldest] = holders.filter((other) => other !== sounding?.holder);
    const holder = holders.find((other) => other.clip === clip) ?? oldest;
    if (holder === sounding?.holder) return holder;
    if (holder.clip !== clip || !holder.player.isUsable()) holder.player.load(asset);
    holder.clip = clip;
    holders = [...holders.filter((other) => other !== holder), holder];
    return holder;
  }

  function stop(): void {
    sounding?.stopWatching();
    sounding?.holder.player.rewind();
    sounding = undefined;
  }

  function play(clip: string, rate: number, onEnd: (ending: Ending) => void): void {
    stop();
    const holder = hold(clip);
    if (!holder) return onEnd('failed');
    const end = (ending: Ending): void => {
      stop();
      if (ending === 'failed') holder.clip = undefined;
      onEnd(ending);
    };
    sounding = { holder, stopWatching: watchForStall(holder.player.seconds, () => end('failed')) };
    holder.player.start(rate, end);
  }

  return { cue: (clip) => void hold(clip), play, stop };
}
