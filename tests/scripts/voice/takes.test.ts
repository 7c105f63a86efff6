import choices from '../../../scripts/voice/chosen-takes.json';
import { planOf } from '../../../scripts/voice/plan';
import { pitchOf } from '../../../scripts/voice/prosody';
import { RETAKES } from '../../../scripts/voice/takes';

it('plans every chosen text in its take, which differs from the usual one', () => {
  expect(Object.values(choices).flat().length).toBeGreaterThan(0);
  for (const [name, retake] of Object.entries(RETAKES)) {
    for (const text of choices[name as keyof typeof RETAKES]) {
      expect(planOf(text)).toEqual(planOf(text, retake));
      expect(planOf(text)).not.toEqual(planOf(text, {}));
    }
  }
});

it('gives a new word the usual take', () => {
  expect(planOf('جَحْمَرِش')).toEqual(planOf('جَحْمَرِش', {}));
});

describe.each(Object.entries({ usual: {}, ...RETAKES }))('the %s take', (_, retake) => {
  function lengthAt(text: string, index: number): number {
    const { from, to } = planOf(text, retake)[0].segments[index];
    return to - from;
  }

  it('keeps long vowels and doubled consonants twice as long as their twins', () => {
    expect(lengthAt('جَامَل', 1)).toBeGreaterThanOrEqual(2 * lengthAt('جَمَل', 1));
    expect(lengthAt('بَا', 1)).toBeGreaterThanOrEqual(2 * lengthAt('بَ', 1));
    expect(lengthAt('جَمَّل', 2)).toBeGreaterThanOrEqual(2 * lengthAt('جَمَل', 2));
  });

  it("peaks at the voice's one pitch", () => {
    const times = Float32Array.from({ length: 300 }, (_, at) => at * 50);
    expect(Math.max(...pitchOf(planOf('مَنَام', retake)[0], times))).toBeCloseTo(151, 0);
  });
});
