/** Runs in the page before the app, and notes each sound that is played, refused, begun or heard to its end. */
export const LISTENER = `{
  Object.assign(window, { played: [], refused: [], begun: [], ended: [] });
  const { play, pause } = HTMLMediaElement.prototype;
  // It captures, so that it runs before the app has moved on.
  function noteEnd() {
    window.ended.push(this.src);
  }
  HTMLMediaElement.prototype.play = function () {
    const { src } = this;
    window.played.push(src);
    this.addEventListener('ended', noteEnd, true);
    if (window.clipMs === undefined) {
      const playing = play.call(this);
      playing.then(
        () => window.begun.push(src),
        ({ name }) => name === 'NotAllowedError' && window.refused.push(src),
      );
      return playing;
    }
    this.endTimer = setTimeout(() => {
      Object.defineProperty(this, 'ended', { value: true, configurable: true });
      this.dispatchEvent(new Event('ended'));
      delete this.ended;
    }, window.clipMs);
    return Promise.resolve();
  };
  HTMLMediaElement.prototype.pause = function () {
    clearTimeout(this.endTimer);
    pause.call(this);
  };
}`;
