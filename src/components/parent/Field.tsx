import type { JSX } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { TOUCH, colours, fonts, radii, space, textSizes } from '../../theme';
import { Spoken } from './Spoken';

interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  errorTestID: string;
}

export function Field({ label, error, errorTestID, ...input }: FieldProps): JSX.Element {
  return (
    <View>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        maxFontSizeMultiplier={1.3}
        placeholderTextColor={colours.inkSoft}
        {...input}
        style={[BOX, { borderColor: error ? colours.wrong : colours.primary }]}
      />
      {error && (
        <View role="alert">
          <Spoken testID={errorTestID} text={error} size="caption" colour={colours.wrong} />
        </View>
      )}
    </View>
  );
}

const BOX = {
  minHeight: TOUCH,
  paddingHorizontal: space.md,
  borderWidth: 2,
  borderRadius: radii.md,
  backgroundColor: colours.surface,
  color: colours.ink,
  fontFamily: fonts.label.family,
  fontSize: textSizes.title,
  textAlign: 'center',
} as const;
