// Expo transpiles only this file; tsx loads the TypeScript files that it imports.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { createBaseConfig } from './config/baseConfig';
import { skipDevClientPlugin } from './config/devClientPlugin';
import { addFirebase } from './config/firebaseConfig';
import { hasFirebaseFiles } from './config/firebaseFiles';
import { assertReleaseApiUrl } from './config/releaseApiUrl';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // The Expo CLI sets NODE_ENV to production whenever it builds a release bundle.
  if (process.env.NODE_ENV === 'production') {
    assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  }

  const config = skipDevClientPlugin(
    createBaseConfig({ applicationId: 'app.pipstep', imageDirectory: './assets/images' }),
  );
  return hasFirebaseFiles(projectRoot) ? addFirebase(config) : config;
}
