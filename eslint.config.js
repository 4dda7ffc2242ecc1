import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const BROWSER_FILES = [
  '**/*.web.{ts,tsx}',
  'app/src/services/camera/browser*',
  'app/src/screens/documents/pdf/{loadPdfjs,mountPdfViewer}.ts',
];
const HERMES_MESSAGE = 'It is missing or incomplete on phones.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.output', '**/.data', '**/public', 'app/android', 'app/ios']),
  js.configs.recommended,
  {
    files: ['app/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [expoConfig],
    rules: {
      // TypeScript reports these, and each rule parses every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['admin/src/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/constants/theme.ts', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
          message: 'Color literals belong in app/src/constants/theme.ts.',
        },
      ],
    },
  },
  {
    // This code also runs on Hermes, which neither Jest nor the browser tests use.
    files: ['{app,domain}/src/**/*.{ts,tsx}'],
    ignores: [...BROWSER_FILES, ...TEST_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'document', 'localStorage', 'navigator', 'window'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['formatToParts', 'throwIfAborted', 'toSorted'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@date-fns/tz', message: 'It needs Intl polyfills on Hermes. Use convertToWallClock.' },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'max-lines': 'off',
    },
  },
);
