import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** App layers, highest first. A layer imports only from the layers after it. */
const appLayers = [
  ['app'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['platform'],
].map((layer) => layer.map((directory) => `./app/src/${directory}`));

const importZones = [
  ...appLayers.slice(1).map((target, index) => ({
    target,
    from: appLayers.slice(0, index + 1).flat(),
  })),
  {
    target: [...appLayers.slice(0, -1).flat(), './app/src/navigation', './app/src/theme'],
    from: ['./app/src/platform/native', './app/src/platform/web'],
  },
  { target: ['./app/src', './app/web', './app/index.js', './server', './domain'], from: './dev' },
  { target: ['./app', './domain'], from: './server' },
  { target: ['./server', './domain'], from: './app' },
];

export default defineConfig(
  globalIgnores(['**/dist', 'app/android', 'app/ios', 'dev/.data', 'test-results']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['{app,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    name: 'code that runs on Hermes',
    files: ['{app,domain}/src/**'],
    ignores: ['app/src/platform/web/**', ...testFiles],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'document', 'navigator', 'window', 'URL'],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'Segmenter' },
        { object: 'Intl', property: 'supportedValuesOf' },
        { property: 'toSorted' },
      ],
    },
  },
  {
    files: [...testFiles, '**/*.{js,cjs,mjs}', '*.config.ts'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: testFiles, rules: { 'import-x/no-restricted-paths': 'off' } },
);
