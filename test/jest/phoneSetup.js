import '@shopify/react-native-skia/jestSetup.js';
import { cleanupAsync, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup.js';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock.js'));

Object.assign(globalThis, globalThis.nodeNetworkGlobals, { unmountApp: cleanupAsync });
configure({ asyncUtilTimeout: 20_000 });
