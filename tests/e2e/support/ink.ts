import type { Page } from '@playwright/test';

/** The taught texts whose ink passes the top or the bottom of the coloured tile that holds them. */
export function spilledTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const pen = document.createElement('canvas').getContext('2d')!;
    return [...document.querySelectorAll<HTMLElement>('button [data-taught]')].flatMap((text) => {
      const [{ fontFamily, fontSize }, tile] = [getComputedStyle(text), text.closest('button')!];
      const isClear = getComputedStyle(tile).backgroundColor === 'rgba(0, 0, 0, 0)';
      if (!text.checkVisibility() || isClear) return [];
      pen.font = `${fontSize} ${fontFamily}`;
      const [ink, line, box] = [pen.measureText(text.innerText), new Range(), tile.getBoundingClientRect()];
      line.selectNodeContents(text);
      const baseline = line.getBoundingClientRect().top + ink.fontBoundingBoxAscent;
      const over = Math.max(
        box.top - (baseline - ink.actualBoundingBoxAscent),
        baseline + ink.actualBoundingBoxDescent - box.bottom,
      );
      return over > 0 ? `${text.innerText} by ${Math.ceil(over)} px` : [];
    });
  });
}
