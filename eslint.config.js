const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory may import from its own row and from the rows below it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores', 'database'],
  ['i18n', 'data', 'theme'],
  ['domain'],
  ['utils'],
  ['types'],
];
const toPaths = (directories) => directories.map((directory) => `./${directory}`);
const LAYER_PATHS = toPaths(LAYERS.flat());
const NATIVE_DIRECTORIES = ['platform', 'modules', 'widgets'];
const NATIVE_PATHS = toPaths(NATIVE_DIRECTORIES);
const TEST_FILES = ['**/*.test.ts', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toPaths(directories),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports point down the layers listed in docs/architecture.md.',
}));
const entryPointZones = [
  { target: LAYER_PATHS, from: NATIVE_PATHS, message: 'Only entry points import native code.' },
  {
    target: NATIVE_PATHS,
    from: toPaths(LAYERS.slice(0, 5).flat()),
    message: 'Platform code implements types/platform and holds no product logic.',
  },
  {
    target: [...LAYER_PATHS, ...NATIVE_PATHS, './index.ts'],
    from: toPaths(['dev', 'scripts', 'content', 'server']),
    message: 'Production code imports no development tooling.',
  },
  { target: './server/src', from: './server/dev' },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.*',
    'content/build/',
    'ios/',
    'android/',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...entryPointZones] },
      ],
    },
  },
  {
    files: [`{${[...LAYERS.flat(), ...NATIVE_DIRECTORIES]}}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { property: 'groupBy', message: 'Hermes lacks it.' },
      ],
    },
  },
]);
