import { resumeSlide } from '../../src/rules/slides';

test('a saved slide that no longer exists resumes at the last one, not at the summary', () => {
  expect([resumeSlide(undefined, 4), resumeSlide(2, 4), resumeSlide(9, 4)]).toEqual([0, 2, 3]);
});
