import { compose, type Composition } from '../pictures/compose';
import { isPicture } from './fields';
import { contentFields, type Content } from './load';

export function pictureNames(content: Content): string[] {
  return [...new Set(contentFields(content).flatMap((field) => (isPicture(field) ? field.value : [])))];
}

/** Every picture that the content names, by name. One that can't be drawn is added to `problems`. */
export function composePictures(content: Content, problems: string[]): Map<string, Composition> {
  const pictures = new Map<string, Composition>();
  for (const { value: image, where } of contentFields(content).filter(isPicture)) {
    try {
      if (!pictures.has(image)) pictures.set(image, compose(image));
    } catch (error) {
      problems.push(`${where}: the picture ${image} cannot be drawn: ${(error as Error).message}`);
    }
  }
  return pictures;
}
