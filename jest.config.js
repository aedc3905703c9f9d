const { projects: mobileProjects } = require('./apps/mobile/jest.config');

module.exports = {
  projects: [
    ...mobileProjects,
    '<rootDir>/packages/catalog',
    '<rootDir>/tools/clips',
    '<rootDir>/dev/server',
  ],
  // The first render in a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
};
