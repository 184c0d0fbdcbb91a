import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_FILES = ['frontend/**/*.js', 'dev/app/**/*.js'];
const TEST_FILES = ['**/*.test.js', '*/test/**'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', '**/playwright-report/']),
  js.configs.recommended,
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  { files: APP_FILES, extends: [expoConfig] },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: ['frontend/**/*.test.js', 'frontend/test/**'],
    languageOptions: { globals: globals.jest },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-depth': ['error', 3],
      'max-params': ['error', 4],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['{backend,common,frontend}/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '@salgak/dev*'],
              message: 'Product code receives fakes as arguments and never imports them.',
            },
          ],
        },
      ],
    },
  },
]);
