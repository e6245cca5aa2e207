const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const DEV_IMPORT = { group: ['**/dev/**'], message: 'Production code must not import dev/.' };
const UI_LAYERS = ['**/screens/**', '**/components/**', '**/hooks/**', '**/navigation/**'];
const HERMES_MESSAGE = 'Hermes does not implement this.';

function restrictImports(files, group, message) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT, { group, message }] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORT] }],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['__DEV__', 'window', 'document'].map((name) => ({
          name,
          message: 'The dev entry point passes stand-ins in.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          // An iterator helper, such as `map.values().filter(…)`.
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]',
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  restrictImports(
    ['src/domain/**'],
    ['react*', 'expo*', '@expo*/**', '@react-*/**', '../*'],
    'domain/ is pure and imports no other layer.',
  ),
  restrictImports(['src/application/**'], UI_LAYERS, 'application/ must not import the UI.'),
  restrictImports(
    ['src/services/**'],
    [...UI_LAYERS, '**/application/**'],
    'services/ must not import the store or the UI.',
  ),
  restrictImports(
    ['src/components/common/**'],
    ['**/application/**', '**/screens/**', '../planner/*'],
    'components/common/ must not depend on the store.',
  ),
  restrictImports(
    ['src/screens/**'],
    ['**/services/**', 'expo-notifications', '@react-native-async-storage/*'],
    'Screens reach the device through actions.',
  ),
]);
