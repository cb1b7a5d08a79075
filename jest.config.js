const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

// These ship only ES modules, or Flow.
const UNTRANSPILED = 'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@noble|uuid';

/** The app's own code under one phone's preset, with doubles for the native halves of its libraries. */
function phoneProject(os) {
  const { watchPlugins, ...preset } = require(`jest-expo/${os}/jest-preset`);
  return {
    ...preset,
    displayName: os,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(engine|bench|plugins)/'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...moduleNameMapper },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`, ...preset.transformIgnorePatterns.slice(1)],
    setupFilesAfterEnv: ['<rootDir>/testing/phone/setup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'engine',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/(engine|bench)/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', 'corpus.test.ts'],
      moduleNameMapper,
    },
    { displayName: 'config', testEnvironment: 'node', testMatch: ['<rootDir>/plugins/*.test.ts'] },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
