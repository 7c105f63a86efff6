import { compose } from '../../../scripts/pictures/compose';
import { draw as drawBubble } from '../../../scripts/pictures/elements/bubble';
import { raster } from '../../../scripts/pictures/raster';
import { withoutStrays } from '../../../scripts/pictures/strays';

const icon = (body: string): string => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${body}</svg>`;

test('a layer far outside the frame is dropped, and one that crosses its edge stays', () => {
  const crossing = '<path d="M-20 0h40v40h-40z"/>';
  expect(withoutStrays(icon(`${crossing}<path d="M500 0h40v40h-40z" opacity=".5"/>`), 128)).toBe(icon(crossing));
});

test("Noto's package renders as a box in the middle of its picture", async () => {
  const pixels = await (await raster(compose('noto/package').svg, 16)).ensureAlpha().raw().toBuffer();
  const alphaAt = (x: number, y: number): number => pixels[(y * 16 + x) * 4 + 3];
  expect([alphaAt(0, 0), alphaAt(5, 9)]).toEqual([0, 255]);
});

test('a bubble with no speaker is refused', () => {
  expect(() => drawBubble({ x: '64', y: '30', r: '20' })).toThrow('<bubble> needs x, y, r and from');
});
