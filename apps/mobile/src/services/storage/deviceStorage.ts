import { openDatabaseAsync } from 'expo-sqlite';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage, SqliteConnection } from './storage';

// Both values name files on the device. Changing one disconnects installed apps from their data.
const DATABASE_NAME = 'pipstep.db';
const PREFERENCES_ID = 'preferences';

export function openDeviceSqliteConnection(): Promise<SqliteConnection> {
  return openDatabaseAsync(DATABASE_NAME);
}

export function createDeviceKeyValueStorage(): KeyValueStorage {
  return createMMKV({ id: PREFERENCES_ID });
}
