const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const BARREL_IMPORTS = [
  { name: 'date-fns', message: 'Import by subpath: the barrel adds 260 KB.' },
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Feather.' },
];

const UNSUPPORTED_BY_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto', property: 'getRandomValues' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

/** Forbids the files of `src/<layer>` to import the other layers, dev/ or test/. */
function restrictLayer(layer, forbiddenLayers, forbiddenPackages = []) {
  const patterns = [
    {
      regex: '^(@|(\\.\\./)+)(dev|test)/',
      message: 'Shipped code imports neither dev/ nor test/.',
    },
    ...[
      ...forbiddenLayers.map((name) => `^(@/|(\\.\\./)+)${name}(/|$)`),
      ...forbiddenPackages,
    ].map((regex) => ({
      regex,
      message: `src/${layer} must not import this: see docs/architecture.md.`,
    })),
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@(dev|test)?/',
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-properties': ['error', ...UNSUPPORTED_BY_HERMES] },
  },
  {
    files: ['src/**'],
    ignores: ['src/app/**', '**/*.d.ts'],
    rules: { 'import/no-default-export': 'error' },
  },
  restrictLayer('shell', ['infrastructure']),
  restrictLayer('app', ['infrastructure', 'state', 'domain']),
  restrictLayer('components', ['infrastructure', 'app', 'shell']),
  restrictLayer('state', [
    'infrastructure',
    'app',
    'shell',
    'components',
    'ui',
  ]),
  restrictLayer('infrastructure', ['app', 'shell', 'components', 'state']),
  restrictLayer(
    'ui',
    ['infrastructure', 'app', 'shell', 'components', 'state', 'domain'],
    ['^expo-router'],
  ),
  restrictLayer(
    'domain',
    ['infrastructure', 'app', 'shell', 'components', 'state', 'ui'],
    ['^(react|expo|@expo)'],
  ),
  {
    files: ['src/domain/**', 'src/state/**', 'src/components/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          "MemberExpression[object.name='Date'][property.name='now']",
          "NewExpression[callee.name='Date'][arguments.length=0]",
          "MemberExpression[object.name='Math'][property.name='random']",
        ].map((selector) => ({
          selector,
          message: 'Take time and randomness from the Clock and Random ports.',
        })),
      ],
    },
  },
]);
