export interface Microphone {
  /** Records until `pause` milliseconds of quiet follow the voice, or until `stop`. */
  record: (pause: number, onLevel: (level: number) => void) => Promise<Blob>;
  stop: () => void;
}

const POLL_MS = 20;
/** An RMS of -40 dBFS. */
const FAINTEST_VOICE = 0.01;
/** A key's click is over sooner. */
const SHORTEST_VOICE_MS = 80;
const QUIET_SHARE = 0.12;
const LONGEST_WAIT_MS = 5000;
const LONGEST_TAKE_MS = 30_000;

export async function openMicrophone(): Promise<Microphone> {
  // A browser's clean-up is made for calls, and eats weak consonants such as ث and ه.
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 1024 });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 192_000 });

  function record(pause: number, onLevel: (level: number) => void): Promise<Blob> {
    recorder.start();
    const started = context.currentTime;
    let [loudest, quietAt, loudAt] = [0, 0, 0];
    const watch = setInterval(() => {
      const now = 1000 * (context.currentTime - started);
      analyser.getFloatTimeDomainData(samples);
      const level = Math.hypot(...samples) / Math.sqrt(samples.length);
      onLevel(level);
      if (level > Math.max(FAINTEST_VOICE, QUIET_SHARE * loudest)) loudAt = now;
      else quietAt = now;
      if (now - quietAt >= SHORTEST_VOICE_MS) loudest = Math.max(loudest, level);
      if (now - loudAt > (loudest ? pause : LONGEST_WAIT_MS) || now > LONGEST_TAKE_MS) recorder.stop();
    }, POLL_MS);
    return new Promise((resolve) => {
      recorder.ondataavailable = ({ data }): void => {
        clearInterval(watch);
        onLevel(0);
        resolve(data);
      };
    });
  }

  return { record, stop: () => recorder.stop() };
}
