import appConfig from '../../app.config.js';

// The development build's native code comes from the root project; this one only serves JavaScript.
const { name, slug, scheme, version, platforms, extra, ios, android } = appConfig;

export default {
  name,
  slug,
  scheme,
  version,
  platforms,
  extra,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
