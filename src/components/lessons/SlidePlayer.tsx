import { useEffect, useEffectEvent, useState, type JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import type { Slide } from '../../contracts/lesson';
import { useArrowKeys } from '../../hooks/useArrowKeys';
import { useAutoSay } from '../../hooks/useAutoSay';
import { usePageSay } from '../../hooks/usePageSay';
import { useTapShield } from '../../hooks/useTapShield';
import { clipsOfSlide } from '../../rules/slides';
import { ControlFrame } from '../ControlFrame';
import { controlLayout } from '../controlLayout';
import { IconButton } from '../IconButton';
import { SpeakButton } from '../SpeakButton';
import { useSwipe } from '../touch/useSwipe';
import { SlideView } from './SlideView';

interface SlidePlayerProps extends Room {
  slides: readonly Slide[];
  /** Read only as the player mounts. */
  firstIndex?: number;
  /** Told of each slide as it shows, the first included. */
  onSlide?: (index: number) => void;
  /** The child went on from the last slide. */
  onEnd: () => void;
  nextTestID?: string;
}

/** Shows and says slides, which turn by the arrows or a swipe. */
export function SlidePlayer({
  slides,
  firstIndex = 0,
  onSlide,
  onEnd,
  nextTestID = 'slide-next',
  ...room
}: SlidePlayerProps): JSX.Element {
  const [index, setIndex] = useState(firstIndex);
  const [clip, setClip] = useState<number | null>(null);
  const clips = clipsOfSlide(slides[index]);
  const turn = (step: number): void => (index + step < slides.length ? setIndex(Math.max(0, index + step)) : onEnd());

  const report = useEffectEvent((shown: number) => onSlide?.(shown));
  useEffect(() => void report(index), [index]);
  const say = usePageSay(index);
  useAutoSay(index, clips, setClip, { resumes: false });
  useArrowKeys(turn);
  useTapShield();
  const swipe = useSwipe(turn);

  const layout = controlLayout(room);
  const size = layout.button;
  const controls = (
    <>
      <IconButton
        testID="slide-previous"
        icon="previous"
        label={labels.app.previous}
        size={size}
        disabled={index === 0}
        onPress={() => turn(-1)}
      />
      <SpeakButton testID="slide-listen" clips={clips} size={size} onPress={() => say(clips, { onClip: setClip })} />
      <IconButton
        testID={nextTestID}
        icon="next"
        variant="primary"
        label={labels.app.next}
        size={size}
        onPress={() => turn(1)}
      />
    </>
  );
  return (
    <ControlFrame layout={layout} controls={controls}>
      <View {...swipe}>
        <SlideView
          key={index}
          slide={slides[index]}
          sounding={clip ? clip - 1 : null}
          onSay={(text) => say([text])}
          {...layout.page}
        />
      </View>
    </ControlFrame>
  );
}
