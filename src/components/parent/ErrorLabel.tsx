import type { JSX } from 'react';
import { View } from 'react-native';
import { colours } from '../../theme';
import { Spoken } from './Spoken';

export function ErrorLabel({ text, testID }: { text: string; testID: string }): JSX.Element {
  return (
    <View role="alert">
      <Spoken testID={testID} text={text} size="caption" colour={colours.wrong} />
    </View>
  );
}
