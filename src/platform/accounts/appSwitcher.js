import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher, even if JavaScript has no time to draw its cover. */
export const appSwitcher = Platform.select({
  ios: {
    hideContent: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    showContent: () => disableAppSwitcherProtectionAsync(),
  },
  // This sets FLAG_SECURE, which also blocks screenshots.
  android: {
    hideContent: () => preventScreenCaptureAsync(),
    showContent: () => allowScreenCaptureAsync(),
  },
});
