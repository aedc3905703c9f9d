import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import jest from 'eslint-plugin-jest';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const PHONE_SOURCE = ['apps/mobile/src/**', 'packages/*/src/**'];
const REACT_NATIVE_FILES = ['{apps/mobile,dev/mobile,packages/ui}/**/*.{ts,tsx}'];
const JEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

// Metro does not tree-shake, so importing one of these entry points bundles the whole library.
const BARREL_MODULES = [
  '@expo-google-fonts/inter',
  'date-fns',
  'heroui-native',
  'lucide-react-native',
];

const HERMES_MESSAGE = 'Hermes may not implement it, although Node and browsers do.';
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

export default defineConfig(
  globalIgnores([
    '.artifacts',
    '**/.expo',
    '**/.venv',
    '**/dist',
    '**/*.generated.*',
    '**/uniwind.d.ts',
  ]),
  { files: REACT_NATIVE_FILES, extends: [expoConfig] },
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@(/|dev/|test/)'], ['^\\.']] },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // `async` without `await` is the plain way to implement an interface that returns a promise.
      '@typescript-eslint/require-await': 'off',
      // The TypeScript compiler and dependency-cruiser check imports.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: PHONE_SOURCE,
    ignores: JEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        ...BARREL_MODULES.map(name => ({ name, message: 'Import from a subpath.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: [...JEST_FILES, '**/*.{js,cjs,mjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['**/*.test.{ts,tsx}'], extends: [jest.configs['flat/recommended']] },
);
