import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

process.env.TZ = 'Europe/Rome';

// These packages ship only ES modules, so Babel must convert them.
const ES_MODULE_PACKAGES = ['@exodus', '@noble', 'jose', 'intl-pluralrules'];
const PHONE_PACKAGES = [
  ...ES_MODULE_PACKAGES,
  ...['react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'standard-navigation'],
  ...['@shopify', 'victory-native', 'd3-', 'internmap', 'its-fine'],
  ...['@reduxjs', 'react-redux', 'immer'],
];

function createPhoneProject(displayName, preset, testDirectories) {
  const { watchPlugins, ...presetOptions } = preset;
  return {
    ...presetOptions,
    displayName,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    testEnvironment: '<rootDir>/test/jest/phoneEnvironment.cjs',
    resolver: '<rootDir>/test/jest/phoneResolver.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/jest/phoneSetup.js'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${PHONE_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/{core,services,rules,functions,scripts}/**/*.test.js'],
  testEnvironment: '<rootDir>/test/jest/nodeEnvironment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/jest/commonSetup.js'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

export default {
  testTimeout: 90_000,
  // A worker with a larger heap needs more than the 500 ms that Jest allows it to exit.
  workerIdleMemoryLimit: '400MB',
  projects: [
    nodeProject,
    createPhoneProject('ios', iosPreset, ['app']),
    createPhoneProject('android', androidPreset, ['acceptance']),
  ],
};
