const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = ['app', 'components', 'hooks', 'contexts', 'utils', 'lib'];
const TESTS = ['tests/**', '**/*.test.ts'];

const NO_FRAMEWORK = {
  regex: '^(react|expo|@expo|@react-|@tanstack|zustand)',
  message: 'lib/ runs in plain Node. Put device code in utils/ and React code in hooks/.',
};

function importsRunOneWay(layer) {
  return {
    regex: `^(@|\\.\\.(/\\.\\.)*)/(${LAYERS.slice(0, LAYERS.indexOf(layer)).join('|')})/`,
    message: `Imports run one way: ${LAYERS.join(' > ')}.`,
  };
}

const KIT_MAY_USE = [
  'constants/',
  'contexts/(theme|locale)$',
  'hooks/(themed-styles|stores/(confirm|now|overlays|toast))$',
  'utils/(back-button|keyboard|log|screen-reader)$',
  'lib/time/dates$',
];

const KIT_KNOWS_NO_GARDEN = {
  regex: `^(\\.\\./|@/(?!${KIT_MAY_USE.join('|')}))`,
  message: 'The kit knows nothing of the garden. Pass what it needs as props.',
};

function restrictImports(folder, ...patterns) {
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-native/', 'bench/output/', 'test-results/', '.expo/', 'android/', 'ios/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],

          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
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
  ...LAYERS.slice(1).map((layer) => restrictImports(layer, importsRunOneWay(layer))),
  restrictImports('lib', importsRunOneWay('lib'), NO_FRAMEWORK),
  restrictImports('components/ui', KIT_KNOWS_NO_GARDEN),
]);
