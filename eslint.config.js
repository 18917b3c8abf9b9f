const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const reactNative = require('eslint-plugin-react-native');
const { configs: typescriptConfigs } = require('typescript-eslint');

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'dist/',
    'android/',
    'ios/',
    'coverage/',
    '**/.expo/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/internal-regex': '^@(tests)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript makes these checks, and each rule parses the imported packages again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    // These files run in Node, where no bundler inlines process.env.
    files: ['**/*.js', '**/app.config.ts'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'react-native': reactNative },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react-native/no-raw-text': [
        'error',
        { skip: ['AppText', 'ToneText', 'SvgText', 'Animated.Text'] },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in through AppServices.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/e2e/**', '**/__tests__/**', '@tests/*'],
              message: 'Production code must not import development or test code.',
            },
            {
              group: ['@/features/*/*/*'],
              message: 'The subdirectories of a feature are private to it.',
            },
          ],
        },
      ],
    },
  },
]);
