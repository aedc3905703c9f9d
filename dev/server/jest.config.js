module.exports = {
  displayName: 'dev',
  rootDir: '..',
  roots: ['<rootDir>/server', '<rootDir>/stub-api'],
  testEnvironment: 'node',
  // Setup starts Python several times.
  testTimeout: 120_000,
  transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  // get-port ships only an ES module.
  transformIgnorePatterns: ['/node_modules/(?!get-port/)'],
};
