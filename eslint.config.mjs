import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

/** The phone's layers. A layer imports only those after it. */
const LAYERS = ['app', 'components', 'hooks', 'lib', 'storage', 'services'];

const NO_DEV = {
  regex: '^@dev/|(^|/)\\.\\./dev/|^\\./dev/',
  message: 'Only tests, e2e/ and bench/ import dev/.',
};
const NO_SERVER = { regex: '^@server/|/server/src/', message: 'Share code through core/.' };
const NO_PHONE = { regex: '^@/|^react-native|^expo', message: 'Share code through core/.' };
const NO_ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns] }],
    },
  };
}

function restrictLayer(layer) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  const isView = layer === 'app' || layer === 'components';
  return restrictImports(
    [layer === 'app' ? 'app/**' : `src/${layer}/**`],
    [
      NO_SERVER,
      NO_ICON_BARREL,
      ...higherLayers.map((higherLayer) => ({
        regex: `^(@/|(\\.\\./)+)${higherLayer}/`,
        message: `${layer} cannot import ${higherLayer}.`,
      })),
      ...(isView
        ? [{ regex: '^@/(storage|services)/', allowTypeImports: true, message: 'Use a hook.' }]
        : []),
    ],
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'test-results',
    '**/expo-env.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^@?\\w'],
            ['^@(core|server|dev)/'],
            ['^@/'],
            ['^\\.'],
          ],
        },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,src,admin,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{app,src,core}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'location',
        'Buffer',
        'crypto',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
      ],
    },
  },
  {
    files: ['{app,src}/**'],
    ignores: ['src/components/ScreenList.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@shopify/flash-list', importNames: ['FlashList'], message: 'Use ScreenList.' },
      ],
    },
  },
  {
    files: ['**/*.js', 'dev/index.ts', '**/*.test.tsx'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['index.ts', 'src/**'], [NO_SERVER, NO_ICON_BARREL]),
  LAYERS.map(restrictLayer),
  restrictImports(['core/**'], [{ regex: '^(?!\\.|zod$)', message: 'core/ imports only zod.' }]),
  restrictImports(['server/**'], [NO_PHONE]),
  restrictImports(['admin/**'], [NO_PHONE, NO_SERVER]),
);
