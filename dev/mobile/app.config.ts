// Expo transpiles only this file; tsx loads the TypeScript files that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createBaseConfig } from '../../apps/mobile/config/baseConfig';

const IMAGE_DIRECTORY = '../../apps/mobile/assets/images';

// A separate applicationId lets the development build and the release share a phone.
const config: ExpoConfig = {
  ...createBaseConfig({ applicationId: 'app.pipstep.dev', imageDirectory: IMAGE_DIRECTORY }),
  name: 'Pipstep Dev',
  platforms: ['ios', 'android', 'web'],
  web: { name: 'Pipstep', output: 'single', favicon: `${IMAGE_DIRECTORY}/icon.png` },
};

export default config;
