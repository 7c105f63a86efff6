import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReportPart } from '../content/report';
import type { LetterGuide } from '../contracts/guide';
import type { Lesson } from '../contracts/lesson';
import type { GameId } from '../contracts/records';

export type Routes = {
  Welcome: undefined;
  Picker: undefined;
  NewProfile: undefined;

  Home: undefined;
  Topics: undefined;
  WordCards: { topicId: string };
  TopicQuiz: { topicId: string };
  Exercise: { exerciseId: string };
  Exercises: undefined;
  Foundation: undefined;
  Lessons: Pick<Lesson, 'kind' | 'level'>;
  Lesson: { lessonId: string };
  Board: { letter: string } | undefined;
  Trace: Pick<LetterGuide, 'letter' | 'form'>;
  Games: undefined;
  Game: { gameId: GameId };
  Gate: undefined;

  ParentArea: undefined;
  Report: { childId: string; part: ReportPart };
  EditProfile: { childId: string };
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
