const resolveWithReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

module.exports = function resolveModule(request, options) {
  // Firebase's React Native build needs XMLHttpRequest, so tests use its Node build.
  if (/^@?firebase\//.test(request)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  return resolveWithReactNative(request, {
    ...options,
    defaultResolver: (name, nextOptions) =>
      resolveWithWorklets(name, { ...nextOptions, defaultResolver: options.defaultResolver }),
  });
};
