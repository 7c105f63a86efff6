import { useCallback, type JSX } from 'react';
import { Screen } from '../../components';
import { LessonRow } from '../../components/lessons/LessonRow';
import { RowList } from '../../components/lessons/RowList';
import { LetterGrid, letterGridHeight } from '../../components/letters/LetterGrid';
import { lessonsOf } from '../../content/course';
import { labels } from '../../content/labels';
import { usePage } from '../../hooks/usePage';
import type { ScreenProps } from '../../navigation/routes';

/** One level's lessons, or the manners stories, or the lessons on Islam. */
export function LessonsScreen({ navigation, route }: ScreenProps<'Lessons'>): JSX.Element {
  const { kind, level } = route.params;
  const lessons = lessonsOf(route.params);
  const letters = lessons.filter(({ letterId }) => letterId);
  const { width } = usePage();
  const open = useCallback((lessonId: string): void => navigation.navigate('Lesson', { lessonId }), [navigation]);
  const grid = {
    view: <LetterGrid lessons={letters} width={width} onOpen={open} />,
    height: letterGridHeight(letters.length, width),
  };
  return (
    <Screen title={level ? labels.lessons[`level${level}`] : labels.home[kind]} body="list">
      <RowList
        header={letters.length ? grid : undefined}
        items={lessons.filter(({ letterId }) => !letterId)}
        renderItem={(lesson) => <LessonRow lesson={lesson} onOpen={open} />}
      />
    </Screen>
  );
}
