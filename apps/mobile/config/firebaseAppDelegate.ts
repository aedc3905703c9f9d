import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const IMPORT_STATEMENT = 'import FirebaseCore';
const CONFIGURE_CALL = 'FirebaseApp.configure()';
const LAUNCH_RETURN_STATEMENT =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

export function insertConfigureCall(source: string): string {
  if (source.includes(CONFIGURE_CALL)) {
    return source;
  }
  if (!source.includes(LAUNCH_RETURN_STATEMENT)) {
    throw new Error(`AppDelegate.swift does not contain "${LAUNCH_RETURN_STATEMENT}"`);
  }
  const importLine = source.includes(IMPORT_STATEMENT) ? '' : `${IMPORT_STATEMENT}\n`;
  const launchStatements = `${CONFIGURE_CALL}\n    ${LAUNCH_RETURN_STATEMENT}`;
  return importLine + source.replace(LAUNCH_RETURN_STATEMENT, launchStatements);
}

/**
 * Initializes Firebase on iOS. The plugin of React Native Firebase 26 does not recognize the
 * scene-based AppDelegate of Expo SDK 58, and only prints a warning.
 */
export const withFirebaseAppDelegate: ConfigPlugin = config =>
  withAppDelegate(config, modConfig => {
    modConfig.modResults.contents = insertConfigureCall(modConfig.modResults.contents);
    return modConfig;
  });
