import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { clipAsset, isMediaLoaded, loadMedia } from '../content/media';
import { ignoreInterruptedPlays } from './interruptedPlays';
import type { Ending, Speaker } from './speaker';

const EFFECTS = 2;

// Android goes silent after about 40 players, so three serve the whole app.
let players: AudioPlayer[] | undefined;
let voice = 0;
let turn = 0;
/** The clip that waits, unplayed, in the voice that is not in use. */
let cued: string | undefined;
let listener: { remove: () => void } | undefined;

/** Also called after the volume reader starts, since that sets its own audio category on iOS. */
export function claimAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    interruptionMode: 'mixWithOthers',
  });
}

function playerAt(index: number): AudioPlayer {
  if (!players) {
    ignoreInterruptedPlays();
    void claimAudioSession();
    players = Array.from({ length: 3 }, () => createAudioPlayer(null, { keepAudioSessionActive: true }));
  }
  return players[index];
}

function load(player: AudioPlayer, clip: string): boolean {
  const asset = clipAsset(clip);
  if (asset === undefined) return false;
  player.pause();
  player.replace(asset);
  return true;
}

function cue(clip: string): void {
  if (clip !== cued && load(playerAt(1 - voice), clip)) cued = clip;
}

function start(player: AudioPlayer, clip: string, rate: number, isLoaded = false): boolean {
  try {
    if (!isLoaded && !load(player, clip)) return false;
    player.setPlaybackRate(rate, 'high');
    player.play();
    return true;
  } catch {
    // iOS refuses the audio session during a phone call.
    return false;
  }
}

function stop(): void {
  turn++;
  listener?.remove();
  listener = undefined;
  players?.[voice].pause();
}

function play(clip: string, rate: number, onEnd: (ending: Ending) => void): void {
  stop();
  const mine = turn;
  const end = (ending: Ending): void => {
    if (mine !== turn) return;
    stop();
    onEnd(ending);
  };
  if (!isMediaLoaded()) {
    loadMedia().then(
      () => mine === turn && play(clip, rate, onEnd),
      () => end('failed'),
    );
    return;
  }
  // Two voices take turns, so that a late event from the last clip can't end this one.
  voice = 1 - voice;
  const player = playerAt(voice);
  // A cue that has not loaded is loaded again, since its error may have come before anyone listened.
  const isLoaded = clip === cued && player.isLoaded;
  cued = undefined;
  listener = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
    if (error || didJustFinish) end(error ? 'failed' : 'finished');
  });
  if (!start(player, clip, rate, isLoaded)) end('failed');
}

export const deviceSpeaker: Speaker = {
  prepare: () => void playerAt(EFFECTS),
  cue,
  play,
  stop,
  playEffect: (clip) => void start(playerAt(EFFECTS), clip, 1),
};
