const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/*.test.*', 'test/**', '{core,server}/test/**'];

const PHONE_MODULES = [
  '@dayhaul/system-calls',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/*',
  'react-native-background-*',
  'react-native-config',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-crop-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-passkey',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera*',
];

const folders = (names, message) => ({
  regex: `^(\\.\\.?/)+(src/)?(${names.join('|')})(/|$)`,
  message,
});

const noTooling = folders(
  ['dev', '(core/|server/)?test', 'bench'],
  'Imports run from bench/ to the tests, to dev/, to shipped code, and never back.',
);
const noPhone = [
  {
    group: PHONE_MODULES,
    message: 'Reach the phone through an interface in src/device/.',
  },
  folders(
    ['device/native', 'native', 'server'],
    'Only index.js hands the native device in, and the server is reached over the wire.',
  ),
];
const noReact = {
  regex: '^react(-native)?$',
  message: 'This layer is free of React and React Native.',
};
const upward = names => folders(names, 'Nothing imports upward.');
const VIEW_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];

const restrict = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', {patterns: [noTooling, ...patterns]}],
  },
});

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'build',
      'server/dist',
      'test-results',
      'vendor',
    ],
  },
  ...reactNative.map(config =>
    config.files?.includes('**/*.ts')
      ? {...config, files: [...config.files, '**/*.mts']}
      : config,
  ),
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'core/**', 'server/src/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "Identifier[name=/^(__DEV__|NODE_ENV)$/], Literal[value='web']",
          message: 'The entry point hands in whatever differs between places.',
        },
        {
          selector: 'Identifier[name=/^num.+Rows$/]',
          message: 'A pipelined write has no count of rows. Use `returning`.',
        },
      ],
    },
  },
  restrict(['dev/**'], []),
  {
    files: ['src/{screens,components,navigation}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {property: 'outbox', message: 'Use a selector or a thunk.'},
        {property: 'storage', message: 'Use the store, or a draft.'},
        {property: 'storedValues', message: 'Use the store, or a draft.'},
      ],
    },
  },
  restrict(['App.tsx', 'src/**'], noPhone),
  restrict(
    ['src/{components,hooks,context}/**'],
    [...noPhone, upward(['screens'])],
  ),
  restrict(
    ['src/{app,session,services}/**'],
    [...noPhone, noReact, upward(VIEW_LAYERS)],
  ),
  restrict(
    ['src/redux/**'],
    [...noPhone, upward([...VIEW_LAYERS, 'app', 'session', 'services'])],
  ),
  restrict(
    ['src/{api,socket,device}/**'],
    [
      ...noPhone,
      upward([...VIEW_LAYERS, 'app', 'session', 'services', 'redux']),
    ],
  ),
  restrict(
    ['src/outbox/**'],
    [
      ...noPhone,
      noReact,
      upward([...VIEW_LAYERS, 'app', 'session', 'services', 'redux']),
    ],
  ),
  restrict(
    ['src/device/native/**'],
    [upward([...VIEW_LAYERS, 'app', 'session', 'services', 'redux'])],
  ),
  restrict(
    ['core/**'],
    [
      noReact,
      {
        regex: '^(\\.\\./)+(src|server)/',
        message: 'core imports nothing of ours.',
      },
    ],
  ),
  restrict(
    ['server/src/**'],
    [
      noReact,
      {
        regex: '^(\\.\\./)+src/',
        message: 'The server shares only core with the app.',
      },
    ],
  ),
];
