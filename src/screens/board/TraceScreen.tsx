import type { JSX } from 'react';
import { hush } from '../../audio/narrator';
import { Screen, SpeakButton } from '../../components';
import { TraceBoard } from '../../components/board/TraceBoard';
import { guideOf, letterName } from '../../content/guides';
import { labels } from '../../content/labels';
import { LETTER_IDS } from '../../contracts/letter';
import { usePage } from '../../hooks/usePage';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import type { ScreenProps } from '../../navigation/routes';
import { recordTrace } from '../../state/progress';

export function TraceScreen({ navigation, route }: ScreenProps<'Trace'>): JSX.Element {
  const { letterId, form } = route.params;
  const { width, height } = usePage();
  const name = letterName(letterId);
  usePracticeClock();
  const next = (): void => {
    const following = LETTER_IDS[(LETTER_IDS.indexOf(letterId) + 1) % LETTER_IDS.length];
    hush();
    // The choice of forms underneath moves on too, so that Back shows the letter that was last traced.
    navigation.popTo('Board', { letterId: following });
    navigation.navigate('Trace', { letterId: following, form });
  };
  return (
    <Screen title={name} body="fixed" action={<SpeakButton clips={[name, labels.cards[form], labels.board.follow]} />}>
      <TraceBoard
        key={`${letterId}${form}`}
        guide={guideOf(letterId, form)}
        width={width}
        height={height}
        onScore={(stars) => recordTrace(letterId, form, stars)}
        onNext={next}
      />
    </Screen>
  );
}
