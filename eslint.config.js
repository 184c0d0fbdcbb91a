import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_FILES = ['frontend/**/*.js', 'dev/app/**/*.js'];
const TEST_FILES = ['**/*.test.js', '*/test/**'];

/** Directories of backend/src, in the order that a post passes them. None imports a later one. */
const LAYERS = [
  ['core'],
  ['boards', 'malls'],
  ['titles'],
  ['deals', 'codes'],
  ['products', 'observations'],
  ['prices', 'verdicts'],
  ['details'],
  ['alerts'],
  ['push'],
  ['collector'],
  ['moderation'],
  ['cli', 'processes'],
];
const PURE_DIRECTORIES = ['boards', 'malls', 'titles'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '@salgak/dev*'],
  message: 'Product code receives fakes as arguments and never imports them.',
};
const IMPURE_IMPORTS = {
  regex: String.raw`^(node:(?!stream)|(express|pg|sequelize|undici)$)|/core/(?!(errors|text|http/(isChallengePage|loadHtml))\.js)`,
  message: 'A parser is pure: it uses no database, network, file or clock.',
};

function restrictImports(filePattern, patterns) {
  return {
    files: [filePattern],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function restrictLayerImports(directory) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const laterDirectories = LAYERS.slice(layerIndex + 1).flat();

  // The rule sees only an import's text, and what "../products" means depends on the file's depth.
  return [1, 2, 3].map((depth) =>
    restrictImports(`backend/src/${directory}${'/*'.repeat(depth)}.js`, [
      {
        regex: String.raw`^(\.\./){${depth}}(${laterDirectories.join('|')})/`,
        message: `${directory}/ must not import a later step. Call both from collector/.`,
      },
      ...(PURE_DIRECTORIES.includes(directory) ? [IMPURE_IMPORTS] : []),
    ]),
  );
}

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
  restrictImports('{backend,common,frontend}/**/*.js', []),
  LAYERS.flat().map(restrictLayerImports),
]);
