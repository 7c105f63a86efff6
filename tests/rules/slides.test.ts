import fc from 'fast-check';
import { LESSONS } from '../../src/content/course';
import { layOutExamples, resumeSlide } from '../../src/rules/slides';

const [gap, touch] = [12, 64];
const exampleSets = LESSONS.flatMap(({ slides }) => slides.flatMap(({ examples }) => (examples ? [examples] : [])));

test("every slide's examples keep within the room, and stay large enough to tap", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...exampleSets),
      fc.integer({ min: 292, max: 800 }),
      fc.integer({ min: 140, max: 900 }),
      (examples, width, height) => {
        const cell = layOutExamples(examples, { width, height, gap, touch });
        const rows = Math.ceil(examples.length / cell.columns);
        expect(Math.min(cell.width, cell.height)).toBeGreaterThanOrEqual(touch);
        expect(cell.columns * (cell.width + gap) - gap).toBeLessThanOrEqual(width);
        expect(rows * (cell.height + gap) - gap).toBeLessThanOrEqual(height);
      },
    ),
    { seed: 8, numRuns: 1000 },
  );
});

test('a saved slide that no longer exists resumes at the last one, not at the summary', () => {
  expect([resumeSlide(undefined, 4), resumeSlide(2, 4), resumeSlide(9, 4)]).toEqual([0, 2, 3]);
});
