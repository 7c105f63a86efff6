import { registerRootComponent } from 'expo';
import { I18nManager } from 'react-native';
import { App } from './src/App';

// app.json forces the direction on the first launch; this keeps it forced.
I18nManager.forceRTL(true);
registerRootComponent(App);
