import { useEffect, type JSX } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import type { Lesson } from '../../contracts/lesson';
import { feedback } from '../../hooks/feedback';
import { useArrowKeys } from '../../hooks/useArrowKeys';
import { useAutoSay } from '../../hooks/useAutoSay';
import { useTapShield } from '../../hooks/useTapShield';
import { colours, radii, space } from '../../theme';
import { Badge } from '../Badge';
import { ControlFrame } from '../ControlFrame';
import { controlLayout } from '../controlLayout';
import { VisualView } from '../VisualView';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { Centre } from '../layout';
import { SpeakButton } from '../SpeakButton';
import { useSwipe } from '../touch/useSwipe';
import { SummaryExercises, exercisesHeight } from './SummaryExercises';

interface SummaryProps extends Room {
  lesson: Lesson;
  onExercise: (exerciseId: string) => void;
  /** Draws the ways on from a letter's lesson. */
  links?: (room: Room) => JSX.Element;
  onPrevious: () => void;
  onDone: () => void;
}

/** The least height of the cover with its words beside it, and the height from which they stand under it. */
const HEAD = { least: 88, tall: 200 };
const CLIPS = [labels.lessons.summary];

/** The end of a lesson, with all that it leads to in view at once. */
export function Summary({ lesson, onExercise, links, onPrevious, onDone, ...room }: SummaryProps): JSX.Element {
  const { kind, cover, exerciseIds } = lesson;
  useEffect(() => {
    // Worship is not cheered.
    if (kind !== 'islam') feedback('finish');
  }, [kind]);
  useAutoSay(lesson.id, CLIPS);
  useTapShield();
  const turn = (step: number): void => void (step < 0 && onPrevious());
  useArrowKeys(turn);
  const swipe = useSwipe(turn);

  const layout = controlLayout(room);
  const { page, button: size } = layout;
  const linksRoom = { width: page.width, height: Math.min(page.width * 0.4, page.height * 0.5, 240) };
  const free = page.height - (links ? linksRoom.height + space.sm : 0);
  const listRoom = { width: page.width, height: free - HEAD.least };
  const head = free - exercisesHeight(exerciseIds.length, listRoom);
  const isTall = head >= HEAD.tall;
  const controls = (
    <>
      <IconButton
        testID="slide-previous"
        icon="previous"
        label={labels.app.previous}
        size={size}
        onPress={onPrevious}
      />
      <SpeakButton testID="slide-listen" clips={CLIPS} size={size} />
      <IconButton
        testID="lesson-done"
        icon="check"
        variant="primary"
        label={labels.app.done}
        size={size}
        onPress={onDone}
      />
    </>
  );
  return (
    <ControlFrame layout={layout} controls={controls}>
      <View testID="lesson-summary" {...swipe} style={{ flex: 1, gap: space.sm }}>
        <Centre style={{ flexDirection: isTall ? 'column' : 'row', columnGap: space.md }}>
          <Cover>
            <VisualView visual={cover} width={Math.min(page.width * (isTall ? 0.6 : 0.3), head - (isTall ? 88 : 24))} />
            <Badge mark="check" />
          </Cover>
          <Label size="title">{labels.lessons.summary}</Label>
        </Centre>
        {links?.(linksRoom)}
        {exerciseIds.length > 0 && <SummaryExercises ids={exerciseIds} onOpen={onExercise} {...listRoom} />}
      </View>
    </ControlFrame>
  );
}

const Cover = styled.View`
  padding: ${space.sm}px;
  border-radius: ${radii.lg}px;
  background-color: ${colours.primaryPale};
`;
