import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'bench/**', 'soak/**'];
const forbid = (selector, message) => ({ selector, message });
const UNTRANSLATED = [
  forbid('JSXText[value=/\\w/]', 'Translate it.'),
  forbid(
    'JSXAttribute[name.name=/^(aria-)?label$|^(title|text|hint|placeholder)$/] > Literal',
    'Translate it.',
  ),
];

export default defineConfig(
  { ignores: ['dist', 'android', 'ios'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error', 'max-lines': ['error', 300] },
  },
  { files: ['**/*.{ts,tsx,mts}'], extends: [ts.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [ts.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.json',
          'web/tsconfig.json',
          'console/tsconfig.json',
          'server/tsconfig.json',
        ],
      },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/unbound-method': 'off', // Nothing here uses `this`.
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['App.tsx', '{src,console}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // Accessibility, translation and the theme hold because screens can only use the shared parts.
    files: ['src/{screens,navigation}/**/*.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          allowImportNames: ['StyleSheet', 'View', 'useWindowDimensions', 'StyleProp', 'ViewStyle'],
          message: 'Use the labelled, themed parts in src/components.',
        },
      ],
    },
  },
  {
    files: ['src/redux/**/*.ts'],
    ignores: [...TESTS, 'src/redux/effects.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'typed-redux-saga',
          allowImportNames: ['actionChannel', 'delay', 'put', 'take', 'SagaGenerator'],
          message: 'Start sagas through effects.ts, which contains their failures.',
        },
      ],
    },
  },
  { files: ['console/**/*.tsx'], rules: { 'no-restricted-syntax': ['error', ...UNTRANSLATED] } },
  {
    files: ['src/**/*.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...UNTRANSLATED,
        forbid('Literal[value=/^#[0-9a-f]{3,8}$/i]', 'Take colours from the theme.'),
        forbid(
          'JSXOpeningElement[name.name=/^(Pressable|TextInput)$/]:not(:has(JSXAttribute[name.name="aria-label"]))',
          'Give the control a label.',
        ),
        forbid(
          'CallExpression[callee.property.name=/^useMutation$|^initiate$/]',
          'Read through an endpoint of redux/, and write with useWrite.',
        ),
      ],
    },
  },
);
