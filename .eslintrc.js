// Inside src/, a layer may import only from those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services/workflows',
  'services/wazuh',
  'services/storage',
  'services/device',
  'contexts',
  'styles',
  'localization',
  'assets',
  'rules',
  'utils',
  'types',
].map(layer => `./src/${layer}`);

const DEVICE = './src/services/device';

const zones = [
  ...LAYERS.slice(1).map((target, above) => ({
    target,
    from: LAYERS.slice(0, above + 1),
    message: 'Imports run down the layers, never up.',
  })),
  {
    target: ['./App.tsx', './dev', ...LAYERS.filter(layer => layer !== DEVICE)],
    from: DEVICE,
    message: 'Only index.js imports the real device services.',
  },
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', './test', './scripts'],
    message: 'The app ships without its tooling.',
  },
];

const message = 'Hermes and React Native lack this, or get it wrong.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'crypto',
      'TextDecoder',
      'structuredClone',
      'Buffer',
      'URL',
      'URLSearchParams',
      'window',
      'document',
      'localStorage',
    ].map(name => ({ name, message })),
    ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
      name,
      message: 'Every request goes through the allow-list and the transport.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'throwIfAborted'].map(property => ({ property, message })),
    ...[
      ['Object', 'groupBy'],
      ['Map', 'groupBy'],
      ['AbortSignal', 'any'],
      ['AbortSignal', 'timeout'],
      ['Intl', 'PluralRules'],
      ['Intl', 'RelativeTimeFormat'],
      ['Intl', 'ListFormat'],
    ].map(([object, property]) => ({ object, property, message })),
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/'],
  settings: {
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.js', '.json'] },
    },
  },
  rules: {
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-undef': 'off',
      },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      rules: {
        ...hermesRules,
        'no-console': 'error',
        'no-restricted-imports': [
          'error',
          {
            name: 'date-fns',
            message: 'Import date-fns/<function>: the root bundles all 300.',
          },
          {
            name: 'nanoid',
            message: 'Import nanoid/non-secure: Hermes has no crypto.',
          },
        ],
      },
    },
    {
      files: ['dev/**', 'scripts/**', 'test/**'],
      env: { node: true, browser: true, jest: true },
    },
  ],
};
