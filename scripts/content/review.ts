// Writes one page of every card, for proofreading without the app: npm run review
import fs from 'node:fs';
import { createElement as h, type ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Entry } from '../../src/contracts/topic';
import { inProject } from '../paths';
import { pictureFile } from '../pictures/files';
import { loadContent } from './load';
import { clipFiles, soundFiles } from './media';

const PAGE = 'dist/review.html';
const FONT = 'assets/fonts/hurufi_naskh_medium.ttf';
const STYLE = `
@font-face { font-family: taught; src: url(../${FONT}) }
body { font: 15px sans-serif; background: #fafafa; margin: 24px }
h2, button, nav { font: 34px/2.2 taught }
nav a { font-size: 22px; margin: 0 8px; white-space: nowrap }
section { display: grid; gap: 12px; grid-template-columns: repeat(auto-fill, minmax(220px, 1fr)) }
article { background: #ecebff; border-radius: 16px; padding: 12px; text-align: center }
button { display: block; width: 100%; margin: 4px 0; border: 0; border-radius: 8px; background: #fff; cursor: pointer }
button::before { content: '◀ '; font-size: 16px; color: #4b44cc }`;
const SCRIPT = `
const player = new Audio();
document.onclick = ({ target }) => { if (target.dataset.clip) { player.src = target.dataset.clip; player.play(); } };`;

const clips = new Map([...clipFiles(), ...soundFiles()]);

function card({ id, en, image, wordAr, alsoAr, sentenceAr, letter, extraSound }: Entry): ReactNode {
  const texts = [wordAr, alsoAr, sentenceAr, letter?.soundAr, letter?.exampleAr, extraSound && `animal-${extraSound}`];
  return h(
    'article',
    { key: id },
    h('img', { src: `../${pictureFile(image)}`, alt: '', width: 180, height: 180, loading: 'lazy' }),
    texts.map(
      (text, key) =>
        text && h('button', { key, 'data-clip': `../${clips.get(text)}`, disabled: !clips.has(text) }, text),
    ),
    h('div', { dir: 'ltr' }, `${en} (${id})`),
  );
}

const { topics } = loadContent([]);
const body = [
  h(
    'nav',
    null,
    topics.map(({ id, titleAr }) => h('a', { key: id, href: `#${id}` }, titleAr)),
  ),
  ...topics.flatMap(({ id, titleAr, items }) => [h('h2', { id }, titleAr), h('section', null, items.map(card))]),
];
const head = `<meta charset="utf-8"><title>Vocabulary review</title><style>${STYLE}</style><script>${SCRIPT}</script>`;
fs.mkdirSync(inProject('dist'), { recursive: true });
fs.writeFileSync(
  inProject(PAGE),
  `<!doctype html><html lang="ar" dir="rtl">${head}${renderToStaticMarkup(h('body', null, ...body))}</html>`,
);
console.log(`Open ${PAGE} in a browser.`);
