// Runs in the browser: keeps every file of the web build, and reports how far it has got.
import { clientsClaim } from 'workbox-core';
import { addPlugins, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { CACHING_CHANNEL } from '../../src/contracts/caching';

declare const APP_FILES: PrecacheEntry[];

const channel = new BroadcastChannel(CACHING_CHANNEL);
const REPORT_EVERY = 25;
let kept = 0;

addPlugins([
  // Safari asks for audio in ranges, and won't play a whole-file answer.
  new RangeRequestsPlugin(),
  {
    handlerDidComplete: async ({ event }): Promise<void> => {
      if (event.type !== 'install' || ++kept % REPORT_EVERY) return;
      channel.postMessage(Math.min(99, Math.floor((100 * kept) / APP_FILES.length)));
    },
  },
]);
precacheAndRoute(APP_FILES, { ignoreURLParametersMatching: [/./] });
// An update waits until the app is closed, so a running page never mixes two releases.
clientsClaim();
