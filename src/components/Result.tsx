import { useEffect, type JSX, type ReactNode } from 'react';
import { labels, pictures } from '../content/labels';
import { feedback } from '../hooks/feedback';
import { useAutoSay } from '../hooks/useAutoSay';
import { Button } from './Button';
import { Hero } from './Hero';
import { Stars } from './Stars';

interface ResultProps {
  stars: number;
  /** False where no stars are saved: they then only choose the praise. */
  earnsStars?: boolean;
  onAgain: () => void;
  onBack: () => void;
  /** The score. */
  children?: ReactNode;
}

/** The end of an exercise or a game. */
export function Result({ stars, earnsStars = true, onAgain, onBack, children }: ResultProps): JSX.Element {
  const praise = [labels.app.tryAgain, labels.app.good, labels.app.great, labels.app.excellent][stars];
  useEffect(() => feedback('finish'), []);
  useAutoSay(praise, [praise]);
  return (
    <Hero
      image={stars ? pictures.app.trophy : pictures.app.encourage}
      title={praise}
      detail={
        <>
          {earnsStars && <Stars testID="result-stars" count={stars} size={64} />}
          {children}
        </>
      }
    >
      <Button testID="result-again" icon="again" label={labels.app.again} onPress={onAgain} />
      <Button testID="result-back" icon="back" variant="secondary" label={labels.app.back} onPress={onBack} />
    </Hero>
  );
}
