import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
const TEXT_STYLE = { name: 'Widget.App.TextView', parent: 'Widget.AppCompat.TextView' };

/**
 * React Native measures a line by its letters' advances, while Android 15 and later wrap it by their ink.
 * A mark that overhangs would then push a label's last word out of sight (react-native #53286).
 */
const withSteadyTextWidth: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = [
      { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${TEXT_STYLE.name}` },
      { parent: TEXT_STYLE, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
    ].reduce((styles, item) => assignStylesValue(styles, { add: true, ...item }), modConfig.modResults);
    return modConfig;
  });

export default withSteadyTextWidth;
