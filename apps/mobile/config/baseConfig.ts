import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

/** The stores require a higher value for each upload. */
const BUILD_NUMBER = 1;

/** The theme colours that native resources need at build time. */
export const NATIVE_COLORS = {
  lightBackground: '#ece9e4',
  darkBackground: '#171614',
  iconBackground: '#26241f',
  brand: '#e2542c',
};

/** Permissions that the template or a library declares and that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

type BaseConfigOptions = {
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  /** The path of apps/mobile/assets/images, relative to the Expo project. */
  imageDirectory: string;
};

export function createBaseConfig({ applicationId, imageDirectory }: BaseConfigOptions): ExpoConfig {
  return {
    name: 'Pipstep',
    slug: 'pipstep',
    version,
    platforms: ['ios', 'android'],
    experiments: { reactCompiler: true },
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: NATIVE_COLORS.brand,
    icon: `${imageDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptiveIcon.png`,
        monochromeImage: `${imageDirectory}/monochromeIcon.png`,
        backgroundColor: NATIVE_COLORS.iconBackground,
      },
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${imageDirectory}/splashLight.png`,
          imageWidth: 180,
          backgroundColor: NATIVE_COLORS.lightBackground,
          dark: {
            image: `${imageDirectory}/splashDark.png`,
            backgroundColor: NATIVE_COLORS.darkBackground,
          },
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-notifications',
        {
          icon: `${imageDirectory}/notificationIcon.png`,
          color: NATIVE_COLORS.brand,
          enableRemoteNotifications: false,
        },
      ],
    ],
  };
}
