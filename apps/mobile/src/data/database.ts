import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase, SQLiteRunResult, SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection } from '@/services/storage/storage';

import migrations from './migrations/migrations.generated.json';

/** The database, or a transaction on it. */
export type Database = BaseSQLiteDatabase<'sync', SQLiteRunResult>;

type NotPromise<Value> = Value extends PromiseLike<unknown> ? never : Value;

/**
 * Drizzle's driver prepares a native statement for every query and never finalizes it. Reusing
 * statements by SQL text bounds that memory, provided that no query's text varies with its input.
 */
function createStatementCache(connection: SqliteConnection): Pick<SQLiteDatabase, 'prepareSync'> {
  const statements = new Map<string, SQLiteStatement>();
  return {
    prepareSync: sqlText => {
      const statement = statements.get(sqlText) ?? connection.prepareSync(sqlText);
      statements.set(sqlText, statement);
      return statement;
    },
  };
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  // The driver calls only `prepareSync` on its client.
  const client = createStatementCache(connection) as SQLiteDatabase;
  const database = drizzle(client, { casing: 'snake_case' });
  connection.execSync('PRAGMA journal_mode = WAL');
  // With foreign keys on, a migration that rebuilds a table would cascade-delete its child rows.
  connection.execSync('PRAGMA foreign_keys = OFF');
  await migrate(database, migrations);
  connection.execSync('PRAGMA foreign_keys = ON');
  return database;
}

/** The driver commits without awaiting, so the type of `callback` rejects an async function. */
export function runTransaction<Result>(
  database: Database,
  callback: (transaction: Database) => NotPromise<Result>,
): Result {
  return database.transaction(callback);
}
