import type { Page } from '@playwright/test';
import type { Stop } from '../../../scripts/browser/tour';

export const SIZES = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

/** Each way in which the screen that shows breaks the rules of size. */
export function sizeFaults(page: Page, kind: Stop['kind']): Promise<string[]> {
  return page.evaluate((screen) => {
    const all = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (view) => view.checkVisibility() && !view.parentElement!.closest('[aria-hidden=true]'),
      );
    const nameOf = (view: HTMLElement) => `${view.dataset.testid ?? ''} ${view.ariaLabel ?? view.innerText}`;
    const fontOf = (view: HTMLElement) => parseFloat(getComputedStyle(view).fontSize);
    const targets = all('button, input, [role=button], [role=radio], [role=tab], [role=switch]');
    const texts = all('[dir=auto]').filter((text) => text.innerText);
    const taught = all('[data-taught]');
    const faults: string[] = [];

    if (document.documentElement.scrollWidth > innerWidth) faults.push('the page is too wide');
    for (const target of targets) {
      const { left, right, top, bottom } = target.getBoundingClientRect();
      const { offsetWidth, offsetHeight } = target;
      if (Math.min(offsetWidth, offsetHeight) < 64) faults.push(`${nameOf(target)} is ${offsetWidth}x${offsetHeight}`);
      const isAside = screen !== 'adult' && (left < -1 || right > innerWidth + 1);
      const isBeyond = screen === 'activity' && (top < -1 || bottom > innerHeight + 1);
      if (isAside || isBeyond) faults.push(`${nameOf(target)} is off screen`);
    }
    if (screen === 'adult') return faults;
    // A row's cover only stands for a picture.
    for (const text of taught.filter((view) => !view.closest('[data-testid=cover]')))
      if (fontOf(text) < 24) faults.push(`${nameOf(text)} is ${fontOf(text)} pt`);
    if (screen === 'menu') return faults;

    if (taught.length && Math.max(...taught.map(fontOf)) < Math.max(...texts.map(fontOf)))
      faults.push('a label is larger than what is taught');
    for (const view of all('div').filter((div) => /auto|scroll/.test(getComputedStyle(div).overflowY)))
      if (view.scrollHeight > view.clientHeight + 1)
        faults.push(`${view.scrollHeight - view.clientHeight} px are hidden`);
    const pictures = all('[data-testid=card-picture] img');
    if (pictures.length === 1 && pictures[0].offsetWidth < 140)
      faults.push(`the picture is ${pictures[0].offsetWidth} px`);
    return faults;
  }, kind);
}
