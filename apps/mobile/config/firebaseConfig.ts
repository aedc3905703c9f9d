import type { ExpoConfig } from 'expo/config';

import { withFirebaseAppDelegate } from './firebaseAppDelegate';
import { FIREBASE_FILES } from './firebaseFiles';

export function addFirebase(config: ExpoConfig): ExpoConfig {
  return withFirebaseAppDelegate({
    ...config,
    ios: { ...config.ios, googleServicesFile: FIREBASE_FILES.ios },
    android: { ...config.android, googleServicesFile: FIREBASE_FILES.android },
    plugins: [
      ...(config.plugins ?? []),
      // Firebase's default, Swift Package Manager, cannot be combined with static frameworks.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
    ],
  });
}
