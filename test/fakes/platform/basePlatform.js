import {
  createFakeAppState,
  createFakeBackButton,
  createFakeClock,
  createFakeLinks,
  createFakeLocale,
  createFakeNetwork,
} from './device.js';
import { createFakeFilePicker, createFakeImages, createFakeSharing } from './fileTransfer.js';
import { createFakeCipher, createFakeFileSystem, createFakeKeyValueStorage } from './storage.js';

/** The fakes that have no React component, so this module also loads in plain Node. */
export function createFakeBasePlatform(scenario = {}, storageMaps = {}) {
  const fileSystem = createFakeFileSystem(storageMaps.files);
  return {
    clock: createFakeClock(scenario.nowMs),
    createId: () => crypto.randomUUID(),
    reportError: (error) => console.error(error),
    keyValueStorage: createFakeKeyValueStorage(storageMaps.values),
    secureStorage: createFakeKeyValueStorage(storageMaps.secrets),
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    build: { version: '1.0.0', settings: scenario.buildSettings ?? {} },
    cipher: createFakeCipher(),
    filePicker: createFakeFilePicker(fileSystem, scenario),
    fileSystem,
    haptics: { playSelection() {}, playSuccess() {} },
    images: createFakeImages(fileSystem, scenario),
    links: createFakeLinks(),
    locale: createFakeLocale(scenario.language),
    network: createFakeNetwork(),
    sharing: createFakeSharing(fileSystem),
    splashScreen: { hide() {} },
  };
}
