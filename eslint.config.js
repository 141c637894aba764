const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Each directory may import only those after it. */
const LAYERS = ['dev', 'app', 'components', 'services', 'database', 'data', 'utils'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'tests/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: ['tests', ...LAYERS.slice(0, index + 1)].map((directory) => `./${directory}`),
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      'max-params': ['error', 3],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|png)$'] }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./index.tsx', './AppRoot.tsx'], from: './dev' }] },
      ],
    },
  },
  {
    files: ['{app,components,services,data,utils}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', '@react-native-async-storage/async-storage'] },
  },
]);
