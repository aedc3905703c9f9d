import type { SQLiteDatabase } from 'expo-sqlite';
import type { MMKV } from 'react-native-mmkv';

/** The part of expo-sqlite that Drizzle's driver and the connection setup use. */
export type SqliteConnection = Pick<SQLiteDatabase, 'prepareSync' | 'execSync'>;

export type KeyValueStorage = Pick<MMKV, 'getString' | 'set' | 'clearAll'>;
