import { createAudioPlayer } from 'expo-audio';
import { claimAudioSession } from './audioSession';
import type { Ending, Player } from './speaker';

let hasSession = false;

export function createPlayer(): Player {
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let listener: { remove: () => void } | undefined;
  let seek: Promise<void> | undefined;
  let afterSeek: (() => void) | undefined;

  function start(rate: number, onEnd: (ending: Ending) => void): void {
    // Until it has gone back, a finished clip would only finish again.
    if (seek) return void (afterSeek = () => start(rate, onEnd));
    listener = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
      if (error || didJustFinish) onEnd(error ? 'failed' : 'finished');
    });
    try {
      player.setPlaybackRate(rate, 'high');
      player.play();
    } catch {
      // iOS refuses the audio session during a phone call.
      onEnd('failed');
    }
  }

  function rewind(): void {
    listener?.remove();
    listener = afterSeek = undefined;
    player.pause();
    const mine = (seek = player.seekTo(0, 0, 0));
    const arrive = (): void => {
      if (seek !== mine) return;
      seek = undefined;
      afterSeek?.();
    };
    mine.then(arrive, arrive);
  }

  function load(asset: number): void {
    if (!hasSession) claimAudioSession();
    hasSession = true;
    seek = undefined;
    player.replace(asset);
  }

  // A clip that has not loaded may have raised its error before anyone listened.
  return { load, isUsable: () => player.isLoaded, start, rewind, seconds: () => player.currentTime };
}
