const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** A dev entry is an Expo project of its own that imports the app from the repository's root. */
module.exports = function createMetroConfig(entryDirectory) {
  return { ...getDefaultConfig(entryDirectory), watchFolders: [path.resolve(__dirname, '..')] };
};
