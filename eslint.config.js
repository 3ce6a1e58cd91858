const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only the layers after it. */
const APP_LAYERS = ['src/app', 'src/components', 'src/hooks', 'src/store', 'src/services'];
const UNSHIPPED = ['dev', 'test', 'bench', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({ target: layer, from: APP_LAYERS.slice(0, index + 1) })),
  { target: 'src/lib', from: APP_LAYERS.slice(0, -1) },
  { target: ['src/store', 'src/services'], from: 'src/lib' },
  { target: 'src', from: ['functions', 'release'] },
  { target: 'functions', from: ['src', 'release'] },
  { target: 'domain', from: ['src', 'functions', 'release'] },
  { target: ['index.tsx', 'release', 'src', 'domain', 'functions'], from: UNSHIPPED },
];

const IMPORT_ORDER = {
  groups: [['builtin', 'external', 'internal'], 'parent', 'sibling'],
  alphabetize: { order: 'asc', caseInsensitive: true },
};

const ICON_ROOT = { name: 'lucide-react-native', message: 'Add the icon to components/ui/icons.ts.' };
const FIREBASE = { group: ['firebase/*', '!@/services/firebase/*'], message: 'Only src/services imports Firebase.' };
const QUERY_CONSTRAINTS = {
  name: 'firebase/firestore',
  importNames: ['where', 'orderBy'],
  message: 'Build queries in src/services/queries, where a test checks each against firestore.indexes.json.',
};

module.exports = defineConfig([
  { ignores: ['.build/', '.dev-data/', 'tmp/', '**/.expo/', 'functions/lib/', '**/expo-env.d.ts'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } } },
  // fast-check, dayjs and express document the use of members of their default export.
  { rules: { 'import/no-named-as-default-member': 'off' } },
  { rules: { 'import/order': ['error', IMPORT_ORDER] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'domain/**', 'release/**'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { paths: [ICON_ROOT], patterns: [FIREBASE] }] },
  },
  {
    files: ['src/services/**'],
    ignores: ['src/services/queries/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [QUERY_CONSTRAINTS] }] },
  },
]);
