import { createFakePlatform } from '../fakes/platform/createFakePlatform.js';

// Jest has no native side for these. The dev entry's config is the smaller of the two on a phone.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({
  expoConfig: { ...require('../../dev/phone/app.config.js').default, hostUri: '127.0.0.1:8081' },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return { ...expo, requireNativeModule: (name) => expo.requireOptionalNativeModule(name) ?? {} };
});

test('the production platform provides every service that the tests replace with a fake', async () => {
  const { platform } = await import('../../src/platform/index.js');
  // These two only record calls for tests.
  const { embeds, widgetModule, ...fakeServices } = createFakePlatform();

  expect(Object.keys(platform).sort()).toEqual(Object.keys(fakeServices).sort());
});

test('the production entry names each missing Firebase setting', async () => {
  await expect(import('../../index.js')).rejects.toThrow(
    'Missing build settings: FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FIREBASE_APP_ID',
  );
});
