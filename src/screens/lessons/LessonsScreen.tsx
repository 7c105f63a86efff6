import { useCallback, type JSX } from 'react';
import { Screen } from '../../components';
import { LessonRow } from '../../components/lessons/LessonRow';
import { LIST_ROW_PITCH } from '../../components/lessons/ListRow';
import { lessonsOf } from '../../content/course';
import { labels } from '../../content/labels';
import { useGrowingCount } from '../../hooks/useGrowingCount';
import type { ScreenProps } from '../../navigation/routes';

/** One level's lessons, or the manners stories, or the lessons on Islam. */
export function LessonsScreen({ navigation, route }: ScreenProps<'Lessons'>): JSX.Element {
  const { kind, level } = route.params;
  const lessons = lessonsOf(route.params);
  const drawn = useGrowingCount(LIST_ROW_PITCH, lessons.length);
  const open = useCallback((lessonId: string): void => navigation.navigate('Lesson', { lessonId }), [navigation]);
  return (
    <Screen title={level ? labels.lessons[`level${level}`] : labels.home[kind]}>
      {lessons.slice(0, drawn).map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} onOpen={open} />
      ))}
    </Screen>
  );
}
