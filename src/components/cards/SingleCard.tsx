import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import type { Item } from '../../contracts/topic';
import { useAutoSay } from '../../hooks/useAutoSay';
import { useTapShield } from '../../hooks/useTapShield';
import { clipsOf } from '../../rules/cards';
import type { Tint } from '../../theme';
import { Beckon } from '../Beckon';
import { ControlFrame } from '../ControlFrame';
import { controlLayout } from '../controlLayout';
import { IconButton } from '../IconButton';
import { useSwipe } from '../touch/useSwipe';
import { Card } from './Card';
import { useCardVoice } from './useCardVoice';
import { useSeenTimer } from './useSeenTimer';
import { VoiceButtons } from './VoiceButtons';

interface SingleCardProps extends Room {
  item: Item;
  tint: Tint;
  onSeen: (itemId: string) => void;
  onNext: () => void;
  nextTestID: string;
}

/** Introduces one word: it says the word, then its sentence, and then Next beckons. */
export function SingleCard({ item, tint, onSeen, onNext, nextTestID, ...room }: SingleCardProps): JSX.Element {
  const [heardId, setHeardId] = useState<string>();
  const voice = useCardVoice(item);
  const clips = [...clipsOf(item), ...(item.sentenceAr ? [item.sentenceAr] : [])];
  useAutoSay(item.id, clips, (clip) => clip === null && setHeardId(item.id));
  useSeenTimer(item.id, onSeen);
  useTapShield(item.id);
  const swipe = useSwipe((step) => step > 0 && onNext());

  const layout = controlLayout(room);
  const controls = (
    <>
      <VoiceButtons item={item} voice={voice} size={layout.button} />
      <Beckon take={heardId === item.id ? item.id : null}>
        <IconButton
          testID={nextTestID}
          icon="next"
          variant="primary"
          label={labels.app.next}
          size={layout.button}
          onPress={onNext}
        />
      </Beckon>
    </>
  );
  return (
    <ControlFrame layout={layout} controls={controls}>
      <View {...swipe}>
        <Card item={item} tint={tint} voice={voice} {...layout.page} />
      </View>
    </ControlFrame>
  );
}
