import type { JSX, ReactNode } from 'react';
import { labels } from '../../content/labels';
import type { Item } from '../../contracts/topic';
import type { ControlLayout } from '../controlLayout';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import type { CardVoice } from './useCardVoice';
import { VoiceButtons } from './VoiceButtons';

interface CardControlsProps {
  item: Item;
  voice: CardVoice;
  layout: ControlLayout;
  /** Left out at the ends of the deck. */
  onPrevious?: () => void;
  onNext?: () => void;
  /** Buttons that lead out of the deck. */
  children: ReactNode;
}

/** A deck's buttons: one row between the arrows, or three pairs when sideways. */
export function CardControls({ item, voice, layout, onPrevious, onNext, children }: CardControlsProps): JSX.Element {
  const size = layout.button;
  const arrow = (way: 'previous' | 'next', onPress?: () => void): JSX.Element => (
    <IconButton
      testID={`card-${way}`}
      icon={way}
      label={labels.app[way]}
      size={size}
      disabled={!onPress}
      onPress={onPress}
    />
  );
  const voiceButtons = <VoiceButtons item={item} voice={voice} size={size} variant="primary" />;
  return layout.sideways ? (
    <>
      <Row>{voiceButtons}</Row>
      <Row>{children}</Row>
      <Row>
        {arrow('previous', onPrevious)}
        {arrow('next', onNext)}
      </Row>
    </>
  ) : (
    <>
      {arrow('previous', onPrevious)}
      {voiceButtons}
      {children}
      {arrow('next', onNext)}
    </>
  );
}
