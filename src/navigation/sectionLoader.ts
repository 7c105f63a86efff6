import { create } from 'zustand';
import { loadMedia } from '../content/media';
import { reloadIfReplaced, startCaching } from '../offline/offlineCache';

export type Sections = typeof import('../screens/sections');

/** Long enough for a frame to be painted and a tap to be answered. */
const BREATHER_MS = 100;

export const useSections = create<Sections | null>(() => null);

/** Everything past Home: one chunk of screens, and the asset tables. */
export async function loadSections(): Promise<Sections> {
  const [screens] = await Promise.all([import('../screens/sections'), loadMedia()])
    .catch(async (error: unknown) => {
      await reloadIfReplaced();
      throw error;
    })
    .finally(startCaching);
  useSections.setState(screens, true);
  return screens;
}

/** Loads the sections once the first screen is up, then runs their slow modules with a breather between. */
export function preloadSections(): () => void {
  let cancelled = false;
  const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume, BREATHER_MS));
  const preload = async (): Promise<void> => {
    await pause();
    for (const warmUp of (await loadSections()).WARM_UPS) {
      await pause();
      if (cancelled) return;
      warmUp();
    }
  };
  // A failure here is met again, and shown, when a section is opened.
  preload().catch(() => undefined);
  return () => void (cancelled = true);
}
