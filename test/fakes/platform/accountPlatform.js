function createFakeBiometrics({ biometricType = null, isBiometricAccepted = true }) {
  const biometrics = {
    enrolledType: biometricType,
    isAccepted: isBiometricAccepted,
    promptCount: 0,
    getEnrolledType: async () => biometrics.enrolledType,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.isAccepted;
    },
  };
  return biometrics;
}

function createFakeAppSwitcher() {
  const appSwitcher = {
    isContentHidden: false,
    async hideContent() {
      appSwitcher.isContentHidden = true;
    },
    async showContent() {
      appSwitcher.isContentHidden = false;
    },
  };
  return appSwitcher;
}

/** Scenario keys: `biometricType` ('face' or 'fingerprint') and `isBiometricAccepted`. */
export function createFakeAccountPlatform(scenario = {}) {
  return { appSwitcher: createFakeAppSwitcher(), biometrics: createFakeBiometrics(scenario) };
}
