import reactNative from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', '**/*.test.*', 'e2e/**'];

const ban = (regex, message) => ({ regex, message });
const DEV = ban('@benchpot/dev|/dev/', 'Nothing that ships imports dev/.');
const BACKEND = ban('@benchpot/backend|/backend/', 'Only the server imports the server.');
const MOBILE = ban('@benchpot/mobile|/mobile/', 'Only the app imports the app.');
const IO = ban('^(node:|react|express$|pg$|kysely$)', 'The domain has no I/O and no React.');
const HTTP = ban('^express$|/(routes|middleware)/', 'Use cases know nothing of HTTP.');
const UPWARD = ban('/(controllers|jobs)/', 'Services serve features, not the other way round.');
const DEVICE = ban('platform/(native|web)', 'Only an entry point picks a platform.');
const WHOLE = ban('^(lucide-react-native|date-fns)$', 'Metro keeps all of it: import one part.');
const AXIOS = ban('^axios$|^@tanstack/|api/(reads|cache)$', 'Screens use the hooks in api/.');

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  { ignores: ['**/dist/', '**/build/', '**/test-results/', 'mobile/android/', 'mobile/ios/'] },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/{app,phone,web}/**/*.{ts,tsx}'],
    extends: [reactNative.filter(part => !part.plugins?.['@typescript-eslint'])],
    rules: {
      'no-void': 'off',
      'no-shadow': 'off',
      'no-undef': 'off',
      curly: 'off',
    },
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['mobile/*.config.js', 'mobile/test/**'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@react-native/no-deep-imports': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '*.config.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'mobile/tsconfig.json', 'mobile/web/tsconfig.json'],
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-function': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  forbid(['domain/**'], DEV, BACKEND, MOBILE, IO, WHOLE),
  forbid(['backend/**'], DEV, MOBILE),
  forbid(['backend/src/{controllers,jobs}/**'], DEV, MOBILE, HTTP),
  forbid(['backend/src/{services,db,support,ports}/**'], DEV, MOBILE, HTTP, UPWARD),
  forbid(['mobile/**'], DEV, BACKEND),
  forbid(['mobile/debugEntry.js'], BACKEND),
  forbid(['mobile/App.tsx', 'mobile/src/**'], DEV, BACKEND, DEVICE, WHOLE),
  forbid(['mobile/src/{screens,components}/**'], DEV, BACKEND, DEVICE, WHOLE, AXIOS),
);
