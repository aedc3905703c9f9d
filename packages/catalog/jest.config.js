/** @type {import('jest').Config} */
module.exports = {
  displayName: 'catalog',
  testEnvironment: 'node',
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};
