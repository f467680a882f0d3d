import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Forbids imports of `directories` from `files`, so that imports run one way. */
function restrictImports(files, directories, packages = []) {
  const patterns = [
    { regex: `^(\\.\\.?/)+(${['dev', 'test', ...directories].join('|')})/` },
    ...packages.map((name) => ({ regex: `^${name}` })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig([
  globalIgnores(['**/.expo/', 'android/', 'ios/', 'dist/', 'screenshots/', 'dev/.data/']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    // Packages resolve differently per platform; the bundler checks their exports.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.config.js', '**/*.cjs', '.ci/**', 'dev/**', 'functions/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  // Only .ci/run installs this directory's packages.
  {
    files: ['.ci/native/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^tree-sitter'] }] },
  },
  restrictImports(['index.js', 'modules/**', 'scripts/**'], []),
  restrictImports(['src/**'], ['functions', 'platform']),
  restrictImports(['src/platform/**'], ['functions']),
  restrictImports(
    ['src/screens/**'],
    ['functions', 'platform', 'services', 'store'],
    ['firebase', 'react-redux'],
  ),
  restrictImports(
    ['src/components/**'],
    ['functions', 'platform', 'services', 'store', 'screens'],
    ['firebase', 'react-redux'],
  ),
  restrictImports(
    ['src/hooks/**'],
    ['functions', 'platform', 'screens', 'components'],
    ['firebase'],
  ),
  restrictImports(
    ['src/services/**', 'src/store/**'],
    ['functions', 'platform', 'screens', 'components', 'hooks'],
  ),
  restrictImports(['functions/**'], ['src']),
  restrictImports(['core/**'], ['src', 'functions'], ['react', 'expo', 'firebase']),
]);
