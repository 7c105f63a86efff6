import type { JSX } from 'react';
import { ALPHABET } from '../../arabic/letters';
import { hush } from '../../audio/narrator';
import { Slate } from '../../components/board/Slate';
import { guideOf } from '../../content/guides';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import type { ScreenProps } from '../../navigation/types';

export function TraceScreen({ navigation, route }: ScreenProps<'Trace'>): JSX.Element {
  const { letter, form } = route.params;
  usePracticeClock();
  const next = (): void => {
    const following = ALPHABET[(ALPHABET.indexOf(letter) + 1) % ALPHABET.length];
    hush();
    // The choice of forms underneath moves on too, so that Back shows the letter that was last traced.
    navigation.popTo('Board', { letter: following });
    navigation.navigate('Trace', { letter: following, form });
  };
  return <Slate key={`${letter}${form}`} guide={guideOf(letter, form)} onNext={next} />;
}
