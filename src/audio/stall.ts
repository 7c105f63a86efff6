const CHECK_MS = 500;
/** A clip may still be on its way over a slow network. */
const TO_BEGIN_MS = 5000;
const TO_GO_ON_MS = 1500;

/**
 * Calls `onStall` if a clip's position stops moving, as it does without any event when headphones are
 * unplugged on iOS or a download hangs. Gives a way to stop.
 */
export function watchForStall(seconds: () => number, onStall: () => void): () => void {
  let [reached, stillMs] = [0, 0];
  const timer = setInterval(() => {
    const now = seconds();
    stillMs = now === reached ? stillMs + CHECK_MS : 0;
    reached = now;
    if (stillMs >= (reached > 0 ? TO_GO_ON_MS : TO_BEGIN_MS)) onStall();
  }, CHECK_MS);
  return () => clearInterval(timer);
}
