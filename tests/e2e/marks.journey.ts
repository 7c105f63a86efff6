import { mergeTests } from '@playwright/test';
import { labels } from '../../src/content/labels';
import { fonts } from '../../src/theme';
import { content, expect } from './support/app';
import { test as hostTest } from './support/host';
import { test as webkitTest } from './support/webkit';

const test = mergeTests(hostTest, webkitTest);

const CANVAS = { width: 300, height: 130 };
/** The fonts round a mark's height, so ink may lie this many pixels away. */
const NEARBY = [-2, -1, 0, 1, 2].flatMap((down, _, steps) => steps.map((across) => CANVAS.width * down + across));
/** Far fewer than a dot or a fatha has. */
const STRAY_PIXELS = 5;

/** The inked pixels of each word, as places in the canvas. It runs in the page. */
async function inkOf([family, words, canvas]: [string, string[], typeof CANVAS]): Promise<number[][]> {
  const font = `480px ${family}`;
  while (!(await document.fonts.load(font, words[0])).length) await new Promise((resume) => setTimeout(resume, 50));
  const pen = Object.assign(document.createElement('canvas'), canvas).getContext('2d', { willReadFrequently: true })!;
  Object.assign(pen, { font, direction: 'rtl', textAlign: 'center' });
  // Set large and shrunk, since each engine rounds every letter's width in its own way.
  pen.scale(0.1, 0.1);
  return words.map((word) => {
    pen.clearRect(0, 0, 10 * canvas.width, 10 * canvas.height);
    pen.fillText(word, 5 * canvas.width, 800);
    const { data } = pen.getImageData(0, 0, canvas.width, canvas.height);
    const ink: number[] = [];
    for (let place = 0; place < data.length / 4; place++) if (data[4 * place + 3] > 127) ink.push(place);
    return ink;
  });
}

function strays(ink: number[], from: number[]): boolean {
  const other = new Set(from);
  return ink.filter((place) => !NEARBY.some((step) => other.has(place + step))).length > STRAY_PIXELS;
}

test('WebKit puts dots, vowel marks, hamza and madda where Chromium does', async ({ webkit, page, host }) => {
  const cards = content('topics/fruits').flatMap(({ wordAr, sentenceAr }) => [wordAr, sentenceAr]);
  const texts = [...Object.values(labels.home), ...cards, 'ـَ ـُ ـِ ـّ ـْ آلَةٌ الْآنَ الْإِبِلُ هَٰذَا فَارِغٌ'];
  const words = [...new Set(texts.join(' ').match(/[\p{L}\p{M}]+/gu))];
  await host.deploy('first', []);
  await Promise.all([page.goto(host.url), webkit.send('url', { url: host.url })]);
  for (const { family } of Object.values(fonts)) {
    const sample: Parameters<typeof inkOf>[0] = [family, words, CANVAS];
    const [expected, drawn] = await Promise.all([page.evaluate(inkOf, sample), webkit.run(inkOf, sample)]);
    expect(Math.min(...expected.map((ink) => ink.length))).toBeGreaterThan(STRAY_PIXELS);
    const astray = words.filter((_, at) => strays(expected[at], drawn[at]) || strays(drawn[at], expected[at]));
    expect.soft(astray, `${astray.length} of ${words.length} words in ${family}`).toEqual([]);
  }
});
