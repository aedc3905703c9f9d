import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { createProjectCopy, type ProjectCopy } from './projectCopy';

jest.setTimeout(180_000);

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Pipstep/Info.plist';
const APP_DELEGATE_PATH = 'ios/Pipstep/AppDelegate.swift';

let project: ProjectCopy;

const resolvePath = (relativePath: string) => path.join(project.projectRoot, relativePath);
const readFile = (relativePath: string) => readFileSync(resolvePath(relativePath), 'utf8');

async function readAndroidPermissions() {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolvePath(MANIFEST_PATH),
  );
  const getNames = (mergeRule?: string) =>
    manifest['uses-permission']
      ?.filter(permission => permission.$['tools:node'] === mergeRule)
      .map(permission => permission.$['android:name'])
      .sort();
  return { requested: getNames(), removed: getNames('remove') };
}

describe('without Firebase files', () => {
  beforeAll(async () => {
    project = createProjectCopy();
    await project.runExpo(['prebuild', '--no-install']);
  });
  afterAll(() => project.deleteFiles());

  it('requests only the Android permissions that the app uses', async () => {
    expect((await readAndroidPermissions()).requested).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  it('removes the storage, overlay and push permissions that libraries declare', async () => {
    expect((await readAndroidPermissions()).removed).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  it('declares no Android service', () => {
    expect(readFile(MANIFEST_PATH)).not.toContain('<service');
  });

  it('declares no iOS usage description', () => {
    expect(readFile(INFO_PLIST_PATH)).not.toContain('UsageDescription');
  });

  it('declares no iOS background mode', () => {
    expect(readFile(INFO_PLIST_PATH)).not.toContain('UIBackgroundModes');
  });

  it('has no push entitlement', () => {
    expect(readFile('ios/Pipstep/Pipstep.entitlements')).not.toContain('aps-environment');
  });

  it('locks Android to portrait', () => {
    expect(readFile(MANIFEST_PATH)).toContain('android:screenOrientation="portrait"');
  });

  it('locks iOS to portrait', () => {
    expect(readFile(INFO_PLIST_PATH)).toContain('UIInterfaceOrientationPortrait');
    expect(readFile(INFO_PLIST_PATH)).not.toContain('UIInterfaceOrientationLandscape');
  });

  it('follows the system theme on iOS', () => {
    expect(readFile(INFO_PLIST_PATH)).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  });

  it.each([
    'drawable-xxhdpi/notification_icon.png',
    'drawable-xxhdpi/splashscreen_logo.png',
    'drawable-night-xxhdpi/splashscreen_logo.png',
    'mipmap-xxhdpi/ic_launcher_monochrome.webp',
  ])('generates the Android resource %s', resourcePath => {
    expect(existsSync(resolvePath(`android/app/src/main/res/${resourcePath}`))).toBe(true);
  });

  it('does not initialize Firebase', () => {
    expect(readFile(APP_DELEGATE_PATH)).not.toContain('Firebase');
  });

  it.each(['ios', 'android'])('does not link Firebase on %s', async platform => {
    const linkedPackages = await project.getLinkedPackages(platform);

    expect(linkedPackages).toContain('react-native-mmkv');
    expect(linkedPackages).not.toContainEqual(expect.stringContaining('firebase'));
  });
});

describe('with Firebase files', () => {
  beforeAll(async () => {
    project = createProjectCopy();
    writeFileSync(resolvePath('google-services.json'), '{}');
    writeFileSync(resolvePath('GoogleService-Info.plist'), '<plist version="1.0"><dict/></plist>');
    await project.runExpo(['prebuild', '--no-install']);
  });
  afterAll(() => project.deleteFiles());

  it('imports and initializes Firebase once on iOS', () => {
    expect(readFile(APP_DELEGATE_PATH).match(/(import )?Firebase.*/g)).toEqual([
      'import FirebaseCore',
      'FirebaseApp.configure()',
    ]);
  });

  it('installs Firebase as static pods instead of Swift packages', () => {
    expect(readFile('ios/Podfile')).toContain('$RNFirebaseDisableSPM = true');
    expect(readFile('ios/Podfile.properties.json')).toContain('"ios.useFrameworks": "static"');
  });

  it.each(['com.google.gms.google-services', 'com.google.firebase.crashlytics'])(
    'applies the Gradle plugin %s',
    pluginId => {
      expect(readFile('android/app/build.gradle')).toContain(`apply plugin: '${pluginId}'`);
    },
  );

  it.each(['ios', 'android'])('links Crashlytics on %s', async platform => {
    expect(await project.getLinkedPackages(platform)).toContain(
      '@react-native-firebase/crashlytics',
    );
  });
});
