import type { JSX } from 'react';
import { labels, pictures } from '../../content/labels';
import type { Item } from '../../contracts/topic';
import type { CardVoice } from './useCardVoice';
import { clipsOf } from '../../rules/cards';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { Picture } from '../Picture';
import { SpeakButton } from '../SpeakButton';

interface CardControlsProps {
  item: Item;
  voice: CardVoice;
  size: number;
  /** Left out at the ends of the deck. */
  onPrevious?: () => void;
  onNext?: () => void;
  /** Given to letter cards only. */
  onTrace?: () => void;
}

export function CardControls({ item, voice, size, onPrevious, onNext, onTrace }: CardControlsProps): JSX.Element {
  return (
    <Row style={{ justifyContent: 'space-between', gap: 0 }}>
      <IconButton
        testID="card-previous"
        icon="previous"
        label={labels.app.previous}
        size={size}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <SpeakButton testID="card-listen" variant="primary" clips={clipsOf(item)} size={size} onPress={voice.replay} />
      <IconButton testID="card-slowly" label={labels.cards.slowly} size={size} onPress={voice.saySlowly}>
        <Picture image={pictures.cards.slowly} size={size * 0.62} />
      </IconButton>
      {onTrace && (
        <IconButton testID="card-trace" icon="pencil" label={labels.cards.trace} size={size} onPress={onTrace} />
      )}
      <IconButton
        testID="card-next"
        icon="next"
        label={labels.app.next}
        size={size}
        disabled={!onNext}
        onPress={onNext}
      />
    </Row>
  );
}
