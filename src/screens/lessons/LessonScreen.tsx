import { useState, type JSX } from 'react';
import { Column, IconButton, ProgressBar, Screen } from '../../components';
import { PROGRESS_HEIGHT } from '../../components/controlLayout';
import { SlidePlayer } from '../../components/lessons/SlidePlayer';
import { Summary } from '../../components/lessons/Summary';
import { LetterLinks } from '../../components/letters/LetterLinks';
import { LESSONS, lessonById } from '../../content/course';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import { usePage } from '../../hooks/usePage';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import type { ScreenProps } from '../../navigation/routes';
import { skillsOf } from '../../rules/letters/standing';
import { resumeSlide } from '../../rules/slides';
import { finishLesson, getProgress, markMet, recordSlide, useProgress } from '../../state/progress';

export function LessonScreen({ navigation, route }: ScreenProps<'Lesson'>): JSX.Element {
  const lesson = lessonById(route.params.lessonId);
  const { id, titleAr, slides, letterId, exerciseIds } = lesson;
  const page = usePage();
  const room = { width: page.width, height: page.height - PROGRESS_HEIGHT };
  // One past the last slide is the summary.
  const [index, setIndex] = useState(() => resumeSlide(getProgress().lessons[id]?.lastSlide, slides.length));
  const isDone = useProgress(({ lessons }) => lessons[id]?.state === 'done');
  const inSlides = index < slides.length;
  usePracticeClock();

  const onSlide = (shown: number): void => {
    setIndex(shown);
    recordSlide(id, shown);
  };
  const toSummary = (): void => {
    setIndex(slides.length);
    finishLesson(id);
    if (letterId) skillsOf(letterId).forEach(markMet);
  };
  const toExercises = (
    <IconButton testID="slide-exercises" icon="star" variant="gold" label={labels.home.exercises} onPress={toSummary} />
  );
  const links =
    letterId &&
    ((linksRoom: Room): JSX.Element => {
      const next = LESSONS[LESSONS.indexOf(lesson) + 1];
      return (
        <LetterLinks
          {...linksRoom}
          lesson={lesson}
          next={next}
          onQuiz={() => navigation.navigate('LetterQuiz', { lessonId: id, letterId })}
          onTrace={() => navigation.navigate('Board', { letterId })}
          onNext={() => navigation.replace('Lesson', { lessonId: next.id })}
        />
      );
    });

  return (
    <Screen
      title={titleAr}
      body="fixed"
      action={inSlides && isDone && (letterId || exerciseIds.length > 0) && toExercises}
    >
      <Column>
        <ProgressBar testID="slide-progress" label={titleAr} value={index + 1} max={slides.length + 1} />
        {inSlides ? (
          <SlidePlayer slides={slides} firstIndex={index} {...room} onSlide={onSlide} onEnd={toSummary} />
        ) : (
          <Summary
            lesson={lesson}
            {...room}
            onExercise={(exerciseId) => navigation.navigate('Exercise', { exerciseId })}
            links={links}
            onPrevious={() => setIndex(slides.length - 1)}
            onDone={navigation.goBack}
          />
        )}
      </Column>
    </Screen>
  );
}
