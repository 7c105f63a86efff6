import type { JSX } from 'react';
import { Screen } from '../../components';
import { LessonRow } from '../../components/lessons/LessonRow';
import { lessonsOf } from '../../content/course';
import { labels } from '../../content/shell';
import { useGrowingCount } from '../../hooks/useGrowingCount';
import type { ScreenProps } from '../../navigation/types';

const FIRST_ROWS = 10;

/** One level's lessons, or the manners stories, or the lessons on Islam. */
export function LessonsScreen({ navigation, route }: ScreenProps<'Lessons'>): JSX.Element {
  const { kind, level } = route.params;
  const lessons = lessonsOf(route.params);
  const drawn = useGrowingCount(FIRST_ROWS, lessons.length);
  const open = (lessonId: string): void => navigation.navigate('Lesson', { lessonId });
  return (
    <Screen title={level ? labels.lessons[`level${level}`] : labels.home[kind]}>
      {lessons.slice(0, drawn).map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} onOpen={open} />
      ))}
    </Screen>
  );
}
