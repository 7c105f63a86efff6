import dailyActivities from '../../../content/topics/daily-activities.json';
import sports from '../../../content/topics/sports.json';
import verbs from '../../../content/topics/verbs.json';
import { sourceOf } from '../../../scripts/pictures/sources';

/** Who is drawn in a picture. The layers of one figure share their `who` and `x`. */
function castOf(image: string): string[] {
  const tags = sourceOf(image).match(/<child [^>]*>/g) ?? [];
  const figures = tags.map((tag) => `${/ who="(\w+)"/.exec(tag)?.[1] ?? 'boy'} ${/ x="(\S+)"/.exec(tag)?.[1]}`);
  return [...new Set(figures)].map((figure) => figure.split(' ')[0]);
}

test.each([verbs, dailyActivities, sports])('at least four in ten children of $id are girls', ({ items }) => {
  const children = items.flatMap(({ image }) => castOf(image)).filter((who) => who === 'boy' || who === 'girl');
  const share = children.filter((who) => who === 'girl').length / children.length;
  expect(share).toBeGreaterThanOrEqual(0.4);
});

test("a verb's picture holds somebody of its gender", () => {
  const disagreeing = verbs.items.filter(({ wordAr, image }) => {
    const doers = wordAr.startsWith('ت') ? ['girl', 'woman'] : ['boy', 'man'];
    const cast = castOf(image);
    return cast.length > 0 && !cast.some((who) => doers.includes(who));
  });
  expect(disagreeing).toEqual([]);
});

test.each(['head', 'ears'])('wiping the %s shows one drop, since drops count the times', (step) => {
  expect(sourceOf(`islam/ablution-${step}`).match(/d="M0-4Q3 0/g)).toHaveLength(1);
});
