export const PICTURES_FOLDER = 'assets/pictures';

/** Android keeps only these characters of an asset's name. */
export function pictureFile(image: string): string {
  return `${PICTURES_FOLDER}/${image.replace('/', '__').replaceAll('-', '_')}.webp`;
}
