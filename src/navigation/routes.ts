import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ReportPart } from '../content/report';
import type { LetterGuide } from '../contracts/guide';
import type { Lesson } from '../contracts/lesson';
import type { LetterId } from '../contracts/letter';
import type { GameId } from '../contracts/records';

export type StackName = 'child' | 'parent';

/** `params` is never set: it only carries the type. */
function route<Params = undefined>(stack: StackName): { stack: StackName; params?: [Params] } {
  return { stack };
}

/** Every route past Home, with its stack and parameters. screens/sections.ts must export a screen of its name. */
export const SECTIONS = {
  Today: route('child'),
  Album: route('child'),
  Topics: route('child'),
  WordCards: route<{ topicId: string }>('child'),
  TopicQuiz: route<{ topicId: string }>('child'),
  Exercise: route<{ exerciseId: string }>('child'),
  Exercises: route('child'),
  Foundation: route('child'),
  Lessons: route<Pick<Lesson, 'kind' | 'level'>>('child'),
  Lesson: route<{ lessonId: string }>('child'),
  LetterQuiz: route<{ lessonId: string; letterId: LetterId }>('child'),
  Board: route<{ letterId: LetterId } | undefined>('child'),
  Trace: route<Pick<LetterGuide, 'letterId' | 'form'>>('child'),
  Games: route('child'),
  Game: route<{ gameId: GameId }>('child'),
  Gate: route('child'),

  ParentArea: route('parent'),
  Report: route<{ childId: string; part: ReportPart; topicId?: string }>('parent'),
  EditProfile: route<{ childId: string }>('parent'),
  About: route('parent'),
  Restore: route('parent'),
};

export type SectionName = keyof typeof SECTIONS;

export type Routes = Record<'Welcome' | 'Picker' | 'NewProfile' | 'Home', undefined> & {
  [Name in SectionName]: NonNullable<(typeof SECTIONS)[Name]['params']>[0];
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type SectionScreens = { [Name in SectionName]: ComponentType<ScreenProps<Name>> };

export function sectionsOf(stack: StackName): SectionName[] {
  return (Object.keys(SECTIONS) as SectionName[]).filter((name) => SECTIONS[name].stack === stack);
}
