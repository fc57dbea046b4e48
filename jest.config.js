const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/(dist|\\.cache)/'];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    moduleNameMapper,
    modulePathIgnorePatterns,
    testEnvironment: 'node',
    transform: { '\\.[jt]s$': '@swc/jest' },
    // These packages are published as ES modules only.
    transformIgnorePatterns: [
      '/node_modules/(?!(polylabel|tinyqueue|flatbush|flatqueue|clipper2-ts)/)',
    ],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '!**/test/release/**'],
    moduleNameMapper,
    modulePathIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|firebase|@firebase|@sentry|standard-navigation))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // With an empty cache, a test that renders routes first transforms the whole app.
  testTimeout: 240_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/**/__tests__/**/*.test.ts']),
    {
      ...createNodeProject('emulator', ['<rootDir>/test/{rules,emulator}/**/*.test.ts']),
      setupFiles: ['<rootDir>/test/support/emulatorSetup.ts'],
    },
    createPhoneProject('ios'),
    // Transforming the whole app a second time would take `npm test` past ten minutes.
    { ...createPhoneProject('android'), testPathIgnorePatterns: ['/node_modules/', 'iosScreens'] },
    // `npm run test:release` runs these two against the release functions.
    {
      ...createNodeProject('release', ['<rootDir>/test/release/*.test.ts']),
      setupFiles: ['<rootDir>/test/support/emulatorSetup.ts'],
    },
    {
      ...createPhoneProject('ios'),
      displayName: 'release',
      testMatch: ['<rootDir>/test/release/*.test.tsx'],
    },
  ],
};
