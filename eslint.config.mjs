import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*.e2e.ts', 'test/**'];
const app = ['types', 'utils', 'state', 'components', 'Screens', 'Navigation'];
const folders = [...app, 'screens', 'adapters', 'server', 'dev', 'test', 'bench', 'scripts'];

const rawText = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  message: "Use Kiteday's Text and TextField: they pick the font and line height for each language.",
};
const noReact = ['react', 'react-native'].map((name) => ({ name, message: 'This folder holds no React.' }));

/** Shipped code in `files` may import only the `allowed` folders of ours. */
const layer = (files, allowed, paths = []) => ({
  files: [files],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths,
        patterns: [
          {
            regex: `^[./]+(src/)?(${folders.filter((folder) => !allowed.includes(folder)).join('|')})/`,
            caseSensitive: true,
            message: `${files} may import only: ${allowed.join(', ')}.`,
          },
        ],
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['build', 'dist', 'ios', 'android', 'test-results', '.expo']),
  js.configs.recommended,
  ts.configs.strict,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [ts.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error', eqeqeq: ['error', 'smart'] },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when empty.
  { files: tests, rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  layer('src/types/**', ['types']),
  layer('src/utils/**', ['utils', 'types'], noReact),
  layer('src/state/**', ['state', 'utils', 'types']),
  layer('src/components/**', ['components', 'utils', 'types']),
  layer('src/Screens/**', ['Screens', 'components', 'state', 'utils', 'types'], [rawText]),
  layer('src/Navigation/**', app, [rawText]),
  layer('src/App.tsx', app),
  layer('adapters/**', ['adapters', 'utils', 'types']),
  layer('index.ts', [...app, 'adapters']),
  layer('server/**', ['server', 'utils', 'types'], noReact),
);
