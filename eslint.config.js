const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = ['app', 'components', 'hooks', 'contexts', 'utils', 'lib'];
const TESTS = ['tests/**', '**/*.test.ts'];

const NO_FRAMEWORK = {
  regex: '^(react|expo|@expo|@react-|@tanstack|zustand)',
  message: 'lib/ runs in plain Node. Put device code in utils/ and React code in hooks/.',
};

const importsRunOneWay = LAYERS.slice(1).map((layer, index) => ({
  files: [`${layer}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@|\\.\\.(/\\.\\.)*)/(${LAYERS.slice(0, index + 1).join('|')})/`,
            message: `Imports run one way: ${LAYERS.join(' > ')}.`,
          },
          ...(layer === 'lib' ? [NO_FRAMEWORK] : []),
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-native/', 'bench/output/', 'test-results/', '.expo/', 'android/', 'ios/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      // tsc checks this, and also follows the re-exported enums that the rule misses.
      'import/namespace': 'off',
      'react/jsx-no-literals': 'error',
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  ...importsRunOneWay,
]);
