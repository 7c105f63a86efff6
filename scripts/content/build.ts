// Compiles content/ for the app and renders its pictures: npm run content
import { renderBrand } from '../pictures/brand';
import { renderPictures } from '../pictures/render';
import { emit } from './emit';
import { loadContent } from './load';
import { composePictures } from './pictures';
import { report, whileClean } from './report';

async function main(): Promise<void> {
  const problems: string[] = [];
  const content = loadContent(problems);
  const pictures = composePictures(content, whileClean(problems));
  await Promise.all([renderPictures(new Map([...pictures].map(([image, { svg }]) => [image, svg]))), renderBrand()]);
  emit(content, [...pictures.keys()]);
  report(problems, `Content is ready: ${content.topics.length} topics, ${pictures.size} pictures.`);
}

void main();
