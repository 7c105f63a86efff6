import type { JSX } from 'react';
import { Label, Screen } from '../../components';
import { FormChoices } from '../../components/board/FormChoices';
import { LetterChoices } from '../../components/board/LetterChoices';
import { letterName } from '../../content/guides';
import { labels } from '../../content/shell';
import { useAutoSay } from '../../hooks/useAutoSay';
import type { ScreenProps } from '../../navigation/types';
import { colours } from '../../theme';

/** Asks for a letter or, given one, for its form. */
export function BoardScreen({ navigation, route }: ScreenProps<'Board'>): JSX.Element {
  const letter = route.params?.letter;
  const prompt = letter ? labels.board.chooseForm : labels.board.chooseLetter;
  useAutoSay(prompt, [prompt]);
  return (
    <Screen title={letter ? letterName(letter) : labels.home.board}>
      <Label colour={colours.inkSoft}>{prompt}</Label>
      {letter ? (
        <FormChoices letter={letter} onChoose={(form) => navigation.navigate('Trace', { letter, form })} />
      ) : (
        <LetterChoices onChoose={(chosen) => navigation.push('Board', { letter: chosen })} />
      )}
    </Screen>
  );
}
