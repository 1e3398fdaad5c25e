import 'react-native-gesture-handler/jestSetup';
import { installRuntime } from './runtime';

// Nothing listens on this port: a test that needs a server sets its own.
process.env.SERVER_URL ??= 'http://127.0.0.1:9';
installRuntime();

const mockCoreModule = (name) =>
  jest.doMock(`react-native/Libraries/${name}/${name}`, () => ({
    __esModule: true,
    default: require('./runtime')[name],
  }));

['AppState', 'Linking', 'Vibration'].forEach(mockCoreModule);

Object.entries(require('./packages').MOCKS).forEach(([name, load]) => jest.doMock(name, load));

jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
