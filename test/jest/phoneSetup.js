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

jest.mock('@shopify/flash-list', () => require('./flashListMock.js'));

Object.assign(globalThis, globalThis.nodeNetworkGlobals, { unmountApp: cleanupAsync });
configure({ asyncUtilTimeout: 20_000 });

// These tests render the whole app, whose sync and storage tasks finish on their own schedule.
// React's `act` warnings apply only where a test drives every update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
