const NAVY = '#0D2847';
const APP_ID = process.env.APP_ID ?? 'app.zecchino';
const CAMERA_REASON = 'Zecchino uses the camera to photograph your coins, bars and invoices.';

// These are embedded in the app, so none is a secret. docs/deployment.md describes each.
const PUBLIC_SETTING_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'OPERATOR_NAME',
  'SUPPORT_EMAIL',
];

const settings = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => PUBLIC_SETTING_NAMES.includes(name)),
);

export default {
  name: 'Zecchino',
  slug: 'zecchino',
  scheme: 'zecchino',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  locales: { it: './src/i18n/it/native.json' },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // A device backup would include the widget's value and data whose key cannot be restored.
    // data_extraction_rules.xml in modules/widget disables device-to-device transfers too.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './src/assets/adaptive-icon.png', backgroundColor: NAVY },
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './src/assets/splash-icon.png', imageWidth: 120, backgroundColor: NAVY },
    ],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: 'Zecchino attaches the photos that you choose to your items.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Zecchino uses Face ID to unlock the app.' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Zecchino uses your location on this phone only, to sort gold dealers by distance.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: '#D4AF37' }],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_API_KEY }],
    '@react-native-community/datetimepicker',
    './modules/widget/app.plugin.cjs',
  ],
  extra: { settings },
};
