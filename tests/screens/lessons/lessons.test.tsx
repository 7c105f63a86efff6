import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LESSONS, lessonById } from '../../../src/content/course';
import { labels } from '../../../src/content/labels';
import { ExercisesScreen } from '../../../src/screens/exercises/ExercisesScreen';
import { LessonScreen } from '../../../src/screens/lessons/LessonScreen';
import { LessonsScreen } from '../../../src/screens/lessons/LessonsScreen';
import { getProgress, recordExercise } from '../../../src/state/progress';
import { changeSettings } from '../../../src/state/settings';
import { hearOut, openScreens, wait } from '../../support/app';
import { startWithChild } from '../../support/savedData';
import { speaker } from '../../support/speaker';

const Destination = ({ route }) => <Text testID="destination">{JSON.stringify([route.name, route.params])}</Text>;
const openLesson = (lessonId: string) =>
  openScreens({ Lesson: LessonScreen, Exercise: Destination, Board: Destination }, { lessonId });
const openIslam = () => openScreens({ Lessons: LessonsScreen, Lesson: LessonScreen }, { kind: 'islam', level: null });
const press = (...ids: string[]) => ids.forEach((id) => fireEvent.press(screen.getByTestId(id)));
const toSummary = (lessonId: string) => lessonById(lessonId).slides.forEach(() => press('slide-next'));
const destination = () => JSON.parse(screen.getByTestId('destination').props.children);

beforeEach(async () => {
  await startWithChild();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test.each(LESSONS.map((lesson) => [lesson.id, lesson] as const))(
  '%s is shown and spoken to its end',
  async (id, lesson) => {
    await openLesson(id);
    for (const [lastSlide, { textAr, examples = [] }] of lesson.slides.entries()) {
      expect(screen.getByTestId('slide-text')).toHaveTextContent(textAr);
      expect(screen.queryAllByTestId('slide-example')).toHaveLength(examples.length);
      expect(hearOut()).toEqual([textAr, ...examples.map(({ sayAr }) => sayAr)]);
      expect(getProgress().lessons[id]).toEqual({ state: 'started', lastSlide });
      press('slide-next');
    }
    expect(hearOut()).toEqual([labels.lessons.summary]);
    expect(getProgress().lessons[id].state).toBe('done');
    expect(screen.queryAllByTestId(/^exercise-/).map(({ props }) => props.testID)).toEqual(
      lesson.exerciseIds.map((other) => `exercise-${other}`),
    );
  },
);

test('a lesson resumes where it was left, and its row follows it from new to done', async () => {
  const state = () => screen.getByTestId('state-islam-ablution').props['aria-label'];
  await openIslam();
  expect(state()).toBe(labels.lessons.new);
  press('lesson-islam-ablution', 'slide-next', 'slide-next', 'back');
  expect(state()).toBe(labels.lessons.started);

  press('lesson-islam-ablution');
  expect(screen.getByTestId('slide-step')).toHaveTextContent('٣');
  act(() => changeSettings({ numerals: 'western' }));
  expect(screen.getByTestId('slide-step')).toHaveTextContent('3');
  press(...Array(7).fill('slide-next'), 'lesson-done');
  expect(state()).toBe(labels.lessons.done);
  expect(speaker.effects).toEqual([]);

  press('lesson-islam-ablution');
  expect(screen.getByTestId('slide-step')).toHaveTextContent('1');
  press('back');
  expect(state()).toBe(labels.lessons.done);
});

test('turning the slide cuts its speech short, and the speaker button starts it again', async () => {
  const [, second] = lessonById('tanween').slides;
  await openLesson('tanween');
  press('slide-next');
  expect(speaker.playing).toBe(second.textAr);
  hearOut();
  press('slide-listen');
  expect(hearOut()).toEqual([second.textAr, ...second.examples!.map(({ sayAr }) => sayAr)]);
});

test("alif's summary opens the board on alif", async () => {
  await openLesson('letter-alif');
  toSummary('letter-alif');
  press('lesson-trace');
  expect(destination()).toEqual(['Board', { letterId: 'alif' }]);
});

test('a summary opens its exercises', async () => {
  await openLesson('long-a');
  toSummary('long-a');
  press('exercise-long-a-build');
  expect(destination()).toEqual(['Exercise', { exerciseId: 'long-a-build' }]);
});

test('minutes count in a lesson and not in its list', async () => {
  await openIslam();
  await wait(60_000);
  press('lesson-islam-prayer');
  await wait(30_000);
  press('back');
  expect(getProgress().minutes).toBeCloseTo(0.5);
});

test('the exercises list has 19 rows, says a title without opening it, and shows new stars', async () => {
  await openScreens({ Exercises: ExercisesScreen, Exercise: Destination });
  await wait(100);
  expect(screen.getByTestId('list').props.data).toHaveLength(19);
  press('say-exercise-numbers');
  expect(speaker.played).toEqual(['الْأَعْدَاد']);
  expect(screen.queryByTestId('destination')).toBeNull();
  act(() => void recordExercise('numbers', 6, 8));
  expect(screen.getByTestId('stars-numbers').props['aria-valuenow']).toBe(2);
});
