import type { JSX } from 'react';
import { labels, pictures } from '../../content/labels';
import type { Item } from '../../contracts/topic';
import { clipsOf } from '../../rules/cards';
import { IconButton } from '../IconButton';
import { Picture } from '../Picture';
import { SpeakButton } from '../SpeakButton';
import type { Variant } from '../variants';
import type { CardVoice } from './useCardVoice';

interface VoiceButtonsProps {
  item: Item;
  voice: CardVoice;
  size: number;
  /** The look of the first button. */
  variant?: Variant;
}

/** Hear the card again, and hear it slowly. */
export function VoiceButtons({ item, voice, size, variant }: VoiceButtonsProps): JSX.Element {
  return (
    <>
      <SpeakButton testID="card-listen" variant={variant} clips={clipsOf(item)} size={size} onPress={voice.replay} />
      <IconButton testID="card-slowly" label={labels.cards.slowly} size={size} onPress={voice.saySlowly}>
        <Picture image={pictures.cards.slowly} size={size * 0.62} />
      </IconButton>
    </>
  );
}
