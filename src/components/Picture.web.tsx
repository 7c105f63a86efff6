import { memo, type JSX } from 'react';
import type { ImageURISource } from 'react-native';
import { imageAsset } from '../content/media';

const INERT = { flexShrink: 0, pointerEvents: 'none', position: 'relative' } as const;

/** One element, where react-native-web's Image makes four and renders three times. */
export const Picture = memo(function Picture({ image, size }: { image: string; size: number }): JSX.Element {
  // The web build's assets are objects, not the phones' numbers.
  const source = imageAsset(image) as ImageURISource | undefined;
  // The key keeps a browser from showing the last picture beside a new word while the next one loads.
  return <img key={image} src={source?.uri} width={size} height={size} alt="" style={INERT} />;
});
