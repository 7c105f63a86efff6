import type { JSX, ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { TOUCH, colours, fonts, radii, space, textSizes } from '../../theme';
import { Row } from '../layout';
import { ErrorLabel } from './ErrorLabel';
import { Spoken } from './Spoken';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Takes the label's place, where that is shown above the field or inside it. */
  beside?: ReactNode;
  error?: string;
  errorTestID?: string;
}

export function TextField({
  label,
  beside = <Spoken text={label} size="heading" />,
  error,
  errorTestID = 'field-error',
  ...input
}: TextFieldProps): JSX.Element {
  return (
    <View>
      <Row>
        {beside}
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
      </Row>
      {error && <ErrorLabel testID={errorTestID} text={error} />}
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
