import { RATE, decibels, ms, rms } from '../../../scripts/sounds/wave';
import { equalised } from '../../../scripts/voice/equalise';
import { bandsHz, consonants, vowels } from '../../../scripts/voice/equalisers.json';

const LENGTH = ms(400);

/** The gain, in dB, that a tone in this band gets at a time counted in sounds. */
function gainAt(sounds: string[], band: number, time: number): number {
  const segments = sounds.map((sound, at) => ({
    sound,
    tokens: '',
    isStressed: false,
    from: at * LENGTH,
    to: (at + 1) * LENGTH,
  }));
  const tone = Float32Array.from({ length: sounds.length * LENGTH }, (_, at) =>
    Math.sin((2 * Math.PI * bandsHz[band] * at) / RATE),
  );
  const levelOf = (wave: Float32Array) => rms(wave.subarray(time * LENGTH - ms(3), time * LENGTH + ms(3)));
  return decibels(levelOf(equalised(tone, segments)) / levelOf(tone));
}

it("gives each sound its place's setting", () => {
  const band = bandsHz.indexOf(2100);
  const sounds = ['ض', 'a', 'ع', 'د', 'ii', 'ب'];
  const settings: [number, number[]][] = [
    [0.75, consonants.ض.first[1]],
    [1.5, vowels.a],
    [2.25, consonants.ع.beforeConsonant[0]],
    [3.25, consonants.د.beforeVowel[0]],
    [4.5, vowels.ii],
    [5.75, consonants.ب.last[1]],
  ];
  // The filter's 20 ms window rounds a sharp peak.
  for (const [time, gains] of settings) expect(Math.abs(gainAt(sounds, band, time) - gains[band])).toBeLessThan(1);
});

it('changes vowels only a little, since the recogniser that fitted it ignores short ones', () => {
  const edges = Object.values(consonants).flatMap(({ vowelAfter, vowelBefore }) => [vowelAfter, vowelBefore]);
  const most = (tables: object[]) => Math.max(...tables.flatMap(Object.values).flat().map(Math.abs));
  expect(most([vowels])).toBeLessThanOrEqual(3);
  expect(most(edges)).toBeLessThanOrEqual(7);
});
