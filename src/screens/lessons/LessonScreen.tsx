import { useEffect, useState, type JSX } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { BODY, IconButton, ProgressBar, Row, Screen, SpeakButton } from '../../components';
import { SlideView } from '../../components/lessons/SlideView';
import { Summary } from '../../components/lessons/Summary';
import { lessonById } from '../../content/course';
import { labels } from '../../content/labels';
import { useArrowKeys } from '../../hooks/useArrowKeys';
import { useAutoSay } from '../../hooks/useAutoSay';
import { usePage } from '../../hooks/usePage';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import type { ScreenProps } from '../../navigation/routes';
import { clipsOfSlide, resumeSlide } from '../../rules/slides';
import { finishLesson, getProgress, recordSlide } from '../../state/progress';
import { TOUCH, space } from '../../theme';

/** The progress bar and the gaps around it. */
const FRAME = 2 * space.md + 2 * space.sm;

export function LessonScreen({ navigation, route }: ScreenProps<'Lesson'>): JSX.Element {
  const lesson = lessonById(route.params.lessonId);
  const { id, titleAr, slides } = lesson;
  const { height, roomy } = usePage();
  // One past the last slide is the summary.
  const [index, setIndex] = useState(() => resumeSlide(getProgress().lessons[id]?.lastSlide, slides.length));
  const [replays, setReplays] = useState(0);
  const [clip, setClip] = useState<number | null>(null);
  const slide = slides.at(index);
  const clips = slide ? clipsOfSlide(slide) : [labels.lessons.summary];
  const turn = (step: number): void => setIndex(Math.min(Math.max(index + step, 0), slides.length));

  useEffect(() => (slide ? recordSlide(id, index) : finishLesson(id)), [id, index, slide]);
  useAutoSay(`${index} ${replays}`, clips, setClip);
  useArrowKeys(turn);
  usePracticeClock();

  const size = roomy ? 88 : TOUCH;
  return (
    <Screen title={titleAr} body="list">
      <ScrollView key={index} contentContainerStyle={[BODY, { paddingTop: space.xs }]}>
        {slide ? (
          <SlideView slide={slide} sounding={clip ? clip - 1 : null} height={height - size - FRAME} />
        ) : (
          <Summary
            lesson={lesson}
            onExercise={(exerciseId) => navigation.navigate('Exercise', { exerciseId })}
            onTrace={(letterId) => navigation.navigate('Board', { letterId })}
          />
        )}
      </ScrollView>
      <Foot>
        <ProgressBar testID="slide-progress" label={titleAr} value={index + 1} max={slides.length + 1} />
        <Row style={{ justifyContent: 'space-between' }}>
          <IconButton
            testID="slide-previous"
            icon="previous"
            label={labels.app.previous}
            size={size}
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <SpeakButton testID="slide-listen" clips={clips} size={size} onPress={() => setReplays(replays + 1)} />
          {slide ? (
            <IconButton
              testID="slide-next"
              icon="next"
              variant="primary"
              label={labels.app.next}
              size={size}
              onPress={() => turn(1)}
            />
          ) : (
            <IconButton
              testID="lesson-done"
              icon="check"
              variant="primary"
              label={labels.app.done}
              size={size}
              onPress={navigation.goBack}
            />
          )}
        </Row>
      </Foot>
    </Screen>
  );
}

const Foot = styled.View`
  gap: ${space.md}px;
  padding: 0 ${space.md}px ${space.md}px;
`;
