import { useCallback, type JSX } from 'react';
import { Screen } from '../../components';
import { LessonRow } from '../../components/lessons/LessonRow';
import { RowList } from '../../components/lessons/RowList';
import { lessonsOf } from '../../content/course';
import { labels } from '../../content/labels';
import type { ScreenProps } from '../../navigation/routes';

/** One level's lessons, or the manners stories, or the lessons on Islam. */
export function LessonsScreen({ navigation, route }: ScreenProps<'Lessons'>): JSX.Element {
  const { kind, level } = route.params;
  const lessons = lessonsOf(route.params);
  const open = useCallback((lessonId: string): void => navigation.navigate('Lesson', { lessonId }), [navigation]);
  return (
    <Screen title={level ? labels.lessons[`level${level}`] : labels.home[kind]} body="list">
      <RowList items={lessons} renderItem={(lesson) => <LessonRow lesson={lesson} onOpen={open} />} />
    </Screen>
  );
}
