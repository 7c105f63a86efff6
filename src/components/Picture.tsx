import { memo, type JSX } from 'react';
import { Image } from 'react-native';
import { imageAsset } from '../content/media';

/** Hidden from screen readers: whatever holds a picture carries its name. */
export const Picture = memo(function Picture({ image, size }: { image: string; size: number }): JSX.Element {
  return (
    <Image
      source={imageAsset(image)}
      style={{ width: size, height: size }}
      resizeMethod="resize"
      fadeDuration={0}
      aria-hidden
    />
  );
});
