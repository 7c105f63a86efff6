import { create } from 'zustand';
import { deviceSpeaker } from './deviceSpeaker';

export type Effect = 'right' | 'wrong' | 'pop' | 'cheer' | 'finish';

export interface Narration {
  soundOn: boolean;
  rate: number;
  /** Clips that failed the last time they were tried. */
  missing: Readonly<Record<string, boolean>>;
  /** Whether any clip has been started since launch. */
  hasSpoken: boolean;
}

export interface SayOptions {
  /** Takes its turn after all that is being said or waiting, such as the name of the tile that opened this screen. */
  wait?: boolean;
  /** It must be heard whole, as a question must: if an aside cuts in, it starts again afterwards. */
  resumes?: boolean;
  /** It only names what was touched. */
  aside?: boolean;
  /** Played well below the narration speed. */
  slowly?: boolean;
  /** Called with each clip's position as it starts, and with null once the speech ends or is cut off. */
  onClip?: (index: number | null) => void;
}

interface Speech extends SayOptions {
  clips: readonly string[];
}

/** How long a clip that can't be heard is given, so that highlights still move at a readable pace. */
const SILENT_CLIP_MS = 700;
const SLOW_RATE = 0.6;

export const useNarration = create<Narration>(() => ({ soundOn: true, rate: 1, missing: {}, hasSpoken: false }));

let current: Speech | undefined;
let waiting: Speech[] = [];
let silence: ReturnType<typeof setTimeout> | undefined;

function cutOff(): void {
  const speech = current;
  current = undefined;
  clearTimeout(silence);
  deviceSpeaker.stop();
  speech?.onClip?.(null);
}

function sayClip(speech: Speech, index: number): void {
  current = speech;
  if (index >= speech.clips.length) return finish();
  const clip = speech.clips[index];
  const { soundOn, rate, hasSpoken } = useNarration.getState();
  const next = (): void => sayClip(speech, index + 1);
  const passSilently = (): void => {
    if (speech.onClip) silence = setTimeout(next, SILENT_CLIP_MS);
    else next();
  };
  speech.onClip?.(index);
  if (!soundOn) return passSilently();
  deviceSpeaker.play(clip, speech.slowly ? SLOW_RATE : rate, (ending) => {
    const { missing } = useNarration.getState();
    const failed = ending === 'failed';
    if (failed !== Boolean(missing[clip])) useNarration.setState({ missing: { ...missing, [clip]: failed } });
    if (failed) passSilently();
    else next();
  });
  if (index + 1 < speech.clips.length) deviceSpeaker.cue(speech.clips[index + 1]);
  if (!hasSpoken) useNarration.setState({ hasSpoken: true });
}

function finish(): void {
  cutOff();
  // Whoever was told of the end may have begun to speak.
  const next = current ? undefined : waiting.shift();
  if (next) sayClip(next, 0);
}

export function hush(): void {
  waiting = [];
  cutOff();
}

/** Says the clips in turn, stopping whatever was being said. Returns a way to stop this speech and no later one. */
export function say(clips: string | readonly string[], options: SayOptions = {}): () => void {
  const speech: Speech = { ...options, clips: typeof clips === 'string' ? [clips] : clips };
  if (options.wait && current) {
    waiting.push(speech);
  } else {
    const unheard = options.aside && current ? [current, ...waiting] : [];
    hush();
    waiting = unheard.filter((other) => other.resumes && other.clips.some((clip) => !speech.clips.includes(clip)));
    sayClip(speech, 0);
  }
  return () => {
    waiting = waiting.filter((other) => other !== speech);
    if (current === speech) finish();
  };
}

/** Readies a clip that is likely to be said soon. */
export function cue(clip: string): void {
  if (useNarration.getState().soundOn) deviceSpeaker.cue(clip);
}

export function chime(effect: Effect): void {
  if (useNarration.getState().soundOn) deviceSpeaker.playEffect(`effect-${effect}`);
}

export function tuneNarrator(soundOn: boolean, rate: number): void {
  useNarration.setState({ soundOn, rate });
  if (!soundOn) hush();
}
