const REQUIRED_SETTING_NAMES = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'];

/** Returns the Firebase options in `settings`. Throws an error that names each missing setting. */
export function readFirebaseOptions(settings) {
  const missingNames = REQUIRED_SETTING_NAMES.filter((name) => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing build settings: ${missingNames.join(', ')}. See docs/deployment.md.`);
  }
  return {
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
    appId: settings.FIREBASE_APP_ID,
  };
}
