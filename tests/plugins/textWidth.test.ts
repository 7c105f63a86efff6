/** @jest-environment node */
import { AndroidConfig } from 'expo/config-plugins';
import { config } from '../support/nativeConfig';

const styleNamed = (name) =>
  AndroidConfig.Styles.getStylesGroupAsObject(config._internal.modResults.android.styles, { name });

it('has Android wrap text by the widths that React Native measured', () => {
  const textStyle = styleNamed('AppTheme')['android:textViewStyle'].replace('@style/', '');
  expect(styleNamed(textStyle)).toEqual({ 'android:useBoundsForWidth': 'false' });
});
