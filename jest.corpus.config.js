module.exports = { testEnvironment: 'node', testTimeout: 300_000, testMatch: ['<rootDir>/engine/corpus.test.ts'] };
