import type { JSX } from 'react';
import { say, useNarration } from '../audio/narrator';
import { labels } from '../content/labels';
import { IconButton, type IconButtonProps } from './IconButton';

interface SpeakButtonProps extends Partial<IconButtonProps> {
  clips: readonly string[];
}

/** Shows the muted icon when sound is off or one of its clips is missing. */
export function SpeakButton({
  clips,
  onPress = () => say(clips, { aside: true }),
  ...props
}: SpeakButtonProps): JSX.Element {
  const muted = useNarration(({ soundOn, missing }) => !soundOn || clips.some((clip) => missing[clip]));
  return (
    <IconButton
      icon={muted ? 'muted' : 'speaker'}
      label={muted ? labels.app.muted : labels.app.listen}
      onPress={onPress}
      onLongPress={onPress}
      {...props}
    />
  );
}
