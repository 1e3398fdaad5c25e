import './src/services/polyfills';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { onBackgroundWake } from './src/services/background';
import { launch } from './src/store/launch';

// Launched outside React, because a background wake-up sends arrivals with no screen at all.
const app = launch();

onBackgroundWake(app.wake);
AppRegistry.registerComponent(name, () => () => <App store={app.store} />);
