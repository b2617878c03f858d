// Metro bundles all that a library's index names. These parts are never run, so they are bundled as empty
// modules. The browser tests run without them, and so do the native ones (see tests/native/resolver.js).
const NEVER_USED = [
  // Paper's Portal asks for the whole icon set, 1.5 MB. The app draws its icons from its own subset.
  /@expo\/vector-icons\/MaterialCommunityIcons/,
  /react-native-reanimated\/.*\/(defaultAnimations|defaultTransitions|screenTransition)\/index/,
  /react-native-reanimated\/.*\/animation\/(clamp|decay\/index|delay|repeat|sequence|spring\/index)\./,
  /react-i18next\/.*\/(Icu)?Trans(WithoutContext)?\./,
];

const USED_ONLY_IN_DEVELOPMENT = [/reanimated\/scripts\/validate-worklets-version/, /\/expo\/devtools/];

module.exports = function isUnusedModule(file, development) {
  const patterns = development ? NEVER_USED : [...NEVER_USED, ...USED_ONLY_IN_DEVELOPMENT];
  return patterns.some((pattern) => pattern.test(file.replaceAll('\\', '/')));
};
