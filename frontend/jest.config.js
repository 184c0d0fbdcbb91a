const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  'expo',
  '@expo',
  'pretendard',
  'react-error-boundary',
  'standard-navigation',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
