const path = require('node:path');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

// Name prefixes of dependencies that ship only ES modules, Flow or JSX.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'heroui-native',
  'uniwind',
  '@lodev09',
  'uuid',
  'lucide-react-native',
  'fast-check',
  'pure-rand',
];

const COMPILED_DIRECTORIES = ['apps/mobile/src', 'packages/ui/src'].map(directory =>
  path.join(REPOSITORY_ROOT, directory),
);

const babelTransform = ['babel-jest', { presets: ['babel-preset-expo'] }];

const sharedConfig = {
  rootDir: REPOSITORY_ROOT,
  roots: ['<rootDir>/apps/mobile', '<rootDir>/packages/ui', '<rootDir>/dev/mobile'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/apps/mobile/test/stylesheetStub.ts',
    '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
    '^@test/(.*)$': '<rootDir>/apps/mobile/test/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      '\\.mjs$': babelTransform,
      // The preset's transform, with the React Compiler that Metro applies to the app's source.
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'jest', platform },
          overrides: [{ include: COMPILED_DIRECTORIES, plugins: ['babel-plugin-react-compiler'] }],
        },
      ],
    },
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/setup.ts'],
  };
}

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.m?[jt]sx?$': babelTransform,
    '\\.(mp4|webp|png|wav|m4a)$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
};

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
