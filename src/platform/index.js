import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { accountPlatform } from './accounts/index.js';
import { alertPlatform } from './alerts/index.js';
import { build } from './build.js';
import { cipher } from './cipher.js';
import { DateTimePicker } from './DateTimePicker.js';
import { appState, backButton, haptics, links, locale, network, splashScreen } from './device.js';
import { documentPlatform } from './documents/index.js';
import { fileSystem } from './fileSystem.js';
import { filePicker, sharing } from './fileTransfer.js';
import { images } from './images.js';
import { importPlatform } from './imports/index.js';
import { premiumPlatform } from './premium/index.js';
import { secureStorage } from './secureStorage.js';
import { toolPlatform } from './tools/index.js';
import { widgetPlatform } from './widget/index.js';

/** Everything that the app needs from the device. */
export const platform = {
  clock: { now: Date.now },
  createId: randomUUID,
  reportError: (error) => console.error(error),
  keyValueStorage: AsyncStorage,
  appState,
  backButton,
  build,
  cipher,
  DateTimePicker,
  filePicker,
  fileSystem,
  haptics,
  images,
  links,
  locale,
  network,
  secureStorage,
  sharing,
  splashScreen,
  ...accountPlatform,
  ...alertPlatform,
  ...documentPlatform,
  ...importPlatform,
  ...premiumPlatform,
  ...toolPlatform,
  ...widgetPlatform,
};
