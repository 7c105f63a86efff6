import { labels, pictures } from './generated/labels';

export { labels, pictures };

/** A profile saves its avatar's position here, so the order in avatars.json never changes. */
export const AVATARS: readonly { image: string; nameAr: string }[] = Object.entries(pictures.avatars).map(
  ([key, image]) => ({
    image,
    nameAr: labels.avatars[key as keyof typeof pictures.avatars],
  }),
);
