/** @jest-environment node */
import { AndroidConfig } from 'expo/config-plugins';
import { config } from '../support/nativeConfig';

const styleNamed = (name) =>
  AndroidConfig.Styles.getStylesGroupAsObject(config._internal.modResults.android.styles, { name });

it('has Android wrap text by the widths that React Native measured', () => {
  const textStyle = styleNamed('AppTheme')['android:textViewStyle'].replace('@style/', '');
  expect(styleNamed(textStyle)).toEqual({ 'android:useBoundsForWidth': 'false' });
});

it('launches through a scene on iOS', () => {
  const { UISceneConfigurations } = config._internal.modResults.ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

it('stays light on an Android phone in dark mode', () => {
  const strings = config._internal.modResults.android.strings.resources.string;
  expect(strings.find(({ $ }) => $.name === 'expo_system_ui_user_interface_style')._).toBe('light');
});
