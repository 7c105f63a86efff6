import fc from 'fast-check';
import { nameProblem, tidyName } from '../../src/rules/names';

const siblings = (...names: string[]) => names.map((name) => ({ id: name, name, avatar: 0, createdAt: '' }));

it.each(['سَامِي', 'Sami', '🦋', '<b>Sami</b>', '"}]', 'عبد الرحمن', 'مَّ'.repeat(20), '👩🏽‍🚀'.repeat(20), '🇪🇬'.repeat(20)])(
  'accepts %s as typed',
  (name) => {
    expect(nameProblem(name, [])).toBeNull();
    expect(tidyName(name)).toBe(name.normalize('NFC'));
  },
);

it.each(['', '   ', '\u200F\u202B', '\u200D', '\u064E\u0651', 'ـــ', '\u3164'])(
  'finds nothing to see in %j',
  (name) => {
    expect(nameProblem(name, [])).toBe('empty');
  },
);

it.each(['a'.repeat(21), '🦋'.repeat(21), 'a\u200D'.repeat(21), `a${'\u0301'.repeat(400)}`])(
  'finds case %# too long',
  (name) => {
    expect(nameProblem(name, [])).toBe('tooLong');
  },
);

it.each(['سامي', 'ســامي', '\u200Fسَامِي\u202C ', 'ﺳﺎﻣﻲ', 'abu  ALI', 'Ａｂｕ\u00A0Ali'])(
  'takes %s for a sibling',
  (name) => {
    expect(nameProblem(name, siblings('سَامِي', 'Abu Ali'))).toBe('taken');
  },
);

it.each([
  ['أحمد', 'احمد'],
  ['إيمان', 'ايمان'],
  ['آمال', 'أمال'],
  ['مريم', 'مر\u06CCم'],
  ['كريم', '\u06A9ريم'],
])('takes %s and %s for one name', (name, respelt) => {
  expect([nameProblem(name, siblings(respelt)), nameProblem(respelt, siblings(name))]).toEqual(['taken', 'taken']);
});

it('keeps names apart that differ by a dot', () => {
  expect(nameProblem('علي', siblings('على'))).toBeNull();
});

it('drops pasted direction marks and line breaks', () => {
  expect(tidyName('\u202Eعبد\n الله\u200E')).toBe('عبد الله');
});

it('never accepts the same text twice', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 8 }),
      (name) => nameProblem(name, siblings(tidyName(name))) !== null,
    ),
    { seed: 1, numRuns: 500 },
  );
});
