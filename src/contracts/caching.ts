/** Where the web build's service worker posts its `Caching`. */
export const CACHING_CHANNEL = 'hurufi-caching';

/** How far the web build has got with keeping itself on the device. */
export interface Caching {
  /** It is `waiting` for the network, or the disk is `full`, or this browser makes it `impossible`. */
  state: 'saving' | 'waiting' | 'full' | 'ready' | 'impossible';
  percent: number;
}

/** The files of one web build. Each address changes whenever its file does. */
export interface Release {
  id: string;
  /** The script that this release's page loads. */
  entry: string;
  /** What the app needs in order to open. */
  shell: string[];
  /** Pictures and sounds, in the order in which a new child needs them. */
  media: string[];
}
