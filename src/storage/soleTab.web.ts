// Unlike Web Locks, a channel also works when the app is served over plain HTTP on a home network.
const tabs = new BroadcastChannel('hurufi-wa-kalimati');

/** Tabs share one store, so the newest tells the others to stop before they overwrite its progress. */
export function claimStorage(onClaimedElsewhere: () => void): void {
  tabs.onmessage = onClaimedElsewhere;
  tabs.postMessage('claimed');
}
