import {
  AuthenticationType,
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

// Only strong biometrics count: Android's weak class includes face unlock from a plain camera.
export const biometrics = {
  /** Returns 'fingerprint', 'face', or null if the user has enrolled neither. */
  async getEnrolledType() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) {
      return null;
    }
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  /** The fallback is the app's PIN, so the device's passcode is not offered. */
  async authenticate({ promptMessage, cancelLabel }) {
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel,
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success;
  },
};
