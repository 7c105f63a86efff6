import type { JSX } from 'react';
import { hush } from '../../audio/narrator';
import { TraceBoard } from '../../components/board/TraceBoard';
import { guideOf } from '../../content/guides';
import { LETTER_IDS } from '../../contracts/letter';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import type { ScreenProps } from '../../navigation/routes';

export function TraceScreen({ navigation, route }: ScreenProps<'Trace'>): JSX.Element {
  const { letterId, form } = route.params;
  usePracticeClock();
  const next = (): void => {
    const following = LETTER_IDS[(LETTER_IDS.indexOf(letterId) + 1) % LETTER_IDS.length];
    hush();
    // The choice of forms underneath moves on too, so that Back shows the letter that was last traced.
    navigation.popTo('Board', { letterId: following });
    navigation.navigate('Trace', { letterId: following, form });
  };
  return <TraceBoard key={`${letterId}${form}`} guide={guideOf(letterId, form)} onNext={next} />;
}
