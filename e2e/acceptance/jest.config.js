const { createPlatformProjects } = require('../../__tests__/support/jest/createPlatformProjects');

/** @type {import('jest').Config} */
module.exports = {
  rootDir: '../..',
  // The checks share one server and set its clock.
  maxWorkers: 1,
  testTimeout: 120_000,
  projects: createPlatformProjects({
    testMatch: ['<rootDir>/e2e/acceptance/*.test.{ts,tsx}'],
    setupFile: '<rootDir>/e2e/acceptance/support/setUpAcceptanceTests.ts',
  }),
};
