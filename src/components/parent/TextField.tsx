import type { JSX } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { TOUCH, colours, fonts, radii, space, textSizes } from '../../theme';
import { Row } from '../layout';
import { Spoken } from './Spoken';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is on screen already, above the field. */
  labelShown?: boolean;
  error?: string;
  errorTestID: string;
}

export function TextField({ label, labelShown, error, errorTestID, ...input }: TextFieldProps): JSX.Element {
  return (
    <View>
      <Row>
        {!labelShown && <Spoken text={label} size="heading" />}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={1.3}
          {...input}
          style={[BOX, { borderColor: error ? colours.wrong : colours.primary }]}
        />
      </Row>
      {error && (
        <View role="alert">
          <Spoken testID={errorTestID} text={error} size="caption" colour={colours.wrong} />
        </View>
      )}
    </View>
  );
}

const BOX = {
  flex: 1,
  minWidth: 0,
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
