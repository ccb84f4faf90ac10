const DOMAIN = './src/core/domain';
const APPLICATION = './src/core/application';
const INFRASTRUCTURE = './src/core/infrastructure';
const PRESENTATION = './src/presentation';
const APP = './src/app';
const SHARED = './src/shared';

const NATIVE_SERVICE_PACKAGES = [
  '@op-engineering/op-sqlite',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-biometrics',
  'react-native-encrypted-storage',
  'react-native-tcp-socket',
  'react-native-vision-camera',
].map(name => ({ name, message: 'Only src/core/infrastructure/device imports native services.' }));

const DEVELOPMENT_PACKAGES = ['bitcoinjs-lib', '@signalapp/sqlcipher', 'node:*'];

function restrictImports(paths) {
  return ['error', { paths, patterns: DEVELOPMENT_PACKAGES }];
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'coverage/', '/screenshots/'],
  env: { es2021: true },
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/ignore': ['node_modules'],
  },
  rules: {
    // Bitcoin's encodings are specified in terms of bit operations.
    'no-bitwise': 'off',
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: './src', from: ['./dev', './test'] },
          { target: './dev', from: './test' },
          { target: DOMAIN, from: [APPLICATION, INFRASTRUCTURE, PRESENTATION, APP, SHARED] },
          { target: APPLICATION, from: [INFRASTRUCTURE, PRESENTATION, APP, SHARED] },
          { target: INFRASTRUCTURE, from: [PRESENTATION, APP, SHARED] },
          { target: PRESENTATION, from: [INFRASTRUCTURE, APP] },
          { target: SHARED, from: [APPLICATION, INFRASTRUCTURE, PRESENTATION, APP] },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'Intl'],
        'no-restricted-imports': restrictImports(NATIVE_SERVICE_PACKAGES),
      },
    },
    {
      files: ['src/core/infrastructure/device/**/*.{ts,tsx}'],
      rules: {
        'no-restricted-imports': restrictImports([]),
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Identifier[name=/^(connectTLS|TLSSocket)$/]',
            message: 'It does not verify the host name. Use upgradeToTls.',
          },
          {
            selector: 'Identifier[name=/^useNetInfo(Instance)?$/]',
            message: "It restores netinfo's reachability request.",
          },
        ],
      },
    },
    { files: ['dev/**', 'test/**'], env: { node: true } },
    { files: ['dev/preview/**', 'dev/screenshots/**', 'test/e2e/**'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
