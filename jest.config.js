const ES_MODULE_PACKAGES = [
  '@exodus',
  '@noble',
  '@react-native(-[^/]+)?',
  '@react-navigation',
  '@scure',
  'd3-[^/]+',
  'micro-packed',
  'react-native(-[^/]+)?',
  'standard-navigation',
  'uint8array-tools',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns,
};

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'core',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/vectors/'],
    },
    {
      ...nodeProject,
      displayName: 'vectors',
      testMatch: ['<rootDir>/test/vectors/**/*.test.ts'],
    },
    {
      displayName: 'ui',
      preset: '@react-native/jest-preset',
      transform: { '\\.mjs$': 'babel-jest' },
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupUiTests.ts'],
      transformIgnorePatterns,
    },
  ],
};
