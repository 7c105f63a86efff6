import { labels } from '../../src/content/labels';
import { clipAt, content, expect, test } from './support/app';
import { launchWith } from './support/storage';

const [first, second] = content('topics/fruits').map(({ wordAr }) => wordAr);

test('a clip that hangs is shown as muted, blocks nothing, and is heard once it arrives', async ({ app, page }) => {
  const isFirst = ({ href }: URL) => clipAt(href) === first;
  const hanging = [];
  await page.route(isFirst, (route) => void hanging.push(route));
  await launchWith(page);
  await app.tap('home-topics', 'topic-fruits');
  await expect(app.id('card-listen')).toHaveAccessibleName(labels.app.muted, { timeout: 30_000 });
  await app.tap('card-next');
  await expect.poll(() => app.heard('ended')).toContain(second);

  await Promise.all(hanging.map((route) => route.continue()));
  await page.unroute(isFirst);
  await app.tap('card-previous');
  await expect.poll(() => app.heard('ended')).toContain(first);
  await expect(app.id('card-listen')).toHaveAccessibleName(labels.app.listen);
  await app.tap('card-listen');
  await expect.poll(async () => (await app.heard('ended')).filter((clip) => clip === first)).toHaveLength(2);
});

test('a clip that the browser refuses after a tap is shown as muted, and the next tap is heard', async ({
  app,
  page,
}) => {
  await launchWith(page);
  await app.tap('home-topics', 'topic-fruits');
  await expect.poll(() => app.heard('ended')).toContain(first);
  await page.evaluate(() => {
    HTMLAudioElement.prototype.play = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await app.tap('card-next');
  await expect(app.id('card-listen')).toHaveAccessibleName(labels.app.muted);

  await page.evaluate(() => Reflect.deleteProperty(HTMLAudioElement.prototype, 'play'));
  await app.tap('card-listen');
  await expect.poll(() => app.heard('ended')).toContain(second);
  await expect(app.id('card-listen')).toHaveAccessibleName(labels.app.listen);
});
