import { existsSync } from 'node:fs';
import path from 'node:path';

export const FIREBASE_FILES = {
  android: './google-services.json',
  ios: './GoogleService-Info.plist',
};

/** Throws if only one file exists, so that a release cannot lose its crash reports unnoticed. */
export function hasFirebaseFiles(projectRoot: string): boolean {
  const missingFiles = Object.values(FIREBASE_FILES).filter(
    file => !existsSync(path.join(projectRoot, file)),
  );
  if (missingFiles.length === 1) {
    throw new Error(`Firebase needs the files of both platforms; ${missingFiles[0]} is missing`);
  }
  return missingFiles.length === 0;
}
