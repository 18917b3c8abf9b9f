const { createPlatformProjects } = require('./__tests__/support/jest/createPlatformProjects');

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: createPlatformProjects({
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    setupFile: '<rootDir>/__tests__/support/jest/setUpUnitTests.ts',
  }),
};
