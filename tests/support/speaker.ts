/** Stands in for the device in every test: records the clips played, and ends them when told. */
export const speaker = {
  played: [] as string[],
  rates: [] as number[],
  effects: [] as string[],
  playing: undefined as string | undefined,
  onEnd: undefined as ((ending: string) => void) | undefined,
  cued: [] as string[],
  prepare() {},
  cue(clip) {
    this.cued.push(clip);
  },
  play(clip, rate, onEnd) {
    this.played.push(clip);
    this.rates.push(rate);
    Object.assign(this, { playing: clip, onEnd });
  },
  stop() {
    Object.assign(this, { playing: undefined, onEnd: undefined });
  },
  playEffect(clip) {
    this.effects.push(clip);
  },
  end(ending = 'finished') {
    const { onEnd } = this;
    this.stop();
    onEnd?.(ending);
  },
  reset() {
    this.stop();
    Object.assign(this, { played: [], rates: [], effects: [], cued: [] });
  },
};
