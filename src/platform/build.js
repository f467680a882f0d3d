import Constants from 'expo-constants';

/** `settings` holds the environment variables that app.config.js embeds. */
export const build = {
  version: Constants.expoConfig.version,
  settings: Constants.expoConfig.extra.settings,
};
