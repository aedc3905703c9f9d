/** @type {import('jest').Config} */
export default {
  displayName: 'clips',
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  // three ships only ES modules, so Jest has to transform it.
  moduleNameMapper: { '^three$': '<rootDir>/../../node_modules/three/build/three.module.js' },
  transformIgnorePatterns: ['/node_modules/(?!three/)'],
  // Looking up a global through Jest's sandbox is slow in the mesher's inner loops.
  sandboxInjectedGlobals: ['Math', 'Number'],
};
