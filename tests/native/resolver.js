const resolve = require('react-native-reanimated/jest/resolver');

const isUnusedModule = require('../../scripts/unused-modules');

/** Leaves out what the bundles leave out, so that a test fails if the app needs it after all. */
module.exports = (request, options) => {
  const file = resolve(request, options);
  return isUnusedModule(file, true) ? require.resolve('./empty-module.js') : file;
};
