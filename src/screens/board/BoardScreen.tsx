import type { JSX } from 'react';
import { Label, Screen } from '../../components';
import { FormChoices } from '../../components/board/FormChoices';
import { LetterChoices } from '../../components/board/LetterChoices';
import { letterName } from '../../content/guides';
import { labels } from '../../content/labels';
import { useAutoSay } from '../../hooks/useAutoSay';
import type { ScreenProps } from '../../navigation/routes';
import { colours } from '../../theme';

/** Asks for a letter or, given one, for its form. */
export function BoardScreen({ navigation, route }: ScreenProps<'Board'>): JSX.Element {
  const letterId = route.params?.letterId;
  const prompt = letterId ? labels.board.chooseForm : labels.board.chooseLetter;
  useAutoSay(prompt, [prompt]);
  return (
    <Screen title={letterId ? letterName(letterId) : labels.home.board}>
      <Label colour={colours.inkSoft}>{prompt}</Label>
      {letterId ? (
        <FormChoices letterId={letterId} onChoose={(form) => navigation.navigate('Trace', { letterId, form })} />
      ) : (
        <LetterChoices onChoose={(chosen) => navigation.push('Board', { letterId: chosen })} />
      )}
    </Screen>
  );
}
