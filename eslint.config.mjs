import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import {builtinModules} from 'node:module';
import {fileURLToPath} from 'node:url';
import typescript from 'typescript-eslint';

import {zones} from './eslint.boundaries.mjs';

const workspace = name => ({
  regex: `^@navmap/${name}|(^|/)\\.\\./${name}/`,
  message: 'The app and the server meet only in core.',
});
const engineButPlaces = {
  regex: '^@navmap/engine$|(^|/)\\.\\./engine/',
  message: 'The app may use only @navmap/engine/places.',
};
const node = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'Node belongs in server.',
};
const react = {
  regex: '^(@react-|react($|[-/]))',
  message: 'React belongs in app.',
};
const hardware = {
  group: [
    '@react-native-community/geolocation',
    '@sayem314/react-native-keep-awake',
    'react-native-background-actions',
    'react-native-ble-plx',
    'react-native-sensors',
    'react-native-tts',
  ],
  message: 'Only app/src/device touches hardware.',
};
const rawTouchables = {
  regex: '^react-native$',
  importNames: [
    'Button',
    'Pressable',
    'TouchableHighlight',
    'TouchableOpacity',
    'TouchableWithoutFeedback',
  ],
  message:
    'Use Control, which requires a role and a name and holds the target size.',
};
const barred = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});
const tests = ['**/__tests__/**', 'app/testing/**'];

export default typescript.config(
  {
    ignores: [
      '**/dist',
      '**/build',
      '.navmap',
      'test-results',
      'app/android',
      'app/ios',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/no-shadow': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [
        createTypeScriptImportResolver({project: 'app'}),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {zones, basePath: fileURLToPath(new URL('.', import.meta.url))},
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
    },
  },
  {
    files: ['core/**', 'engine/**'],
    rules: barred(workspace('app'), workspace('server'), node, react),
  },
  {files: ['server/**'], rules: barred(workspace('app'), react)},
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...barred(
        workspace('server'),
        engineButPlaces,
        node,
        hardware,
        rawTouchables,
      ),
    },
  },
  {
    files: ['app/src/device/**'],
    rules: barred(workspace('server'), engineButPlaces, node),
  },

  {
    files: ['app/**/__tests__/**', 'app/testing/**'],
    rules: barred(workspace('server')),
  },
  {
    files: tests,
    plugins: {jest},
    languageOptions: {globals: globals.jest},
    rules: {
      'jest/expect-expect': [
        'error',
        {assertFunctionNames: ['expect', 'expect*', 'fc.assert']},
      ],
      'jest/no-focused-tests': 'error',
      'jest/valid-expect': 'error',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
