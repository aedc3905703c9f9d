import path from 'node:path';

import { MissingPackagesError, runPython } from './python';

/** The local Unix socket, as the operating system's user. */
const DEFAULT_DATABASE_URL = 'postgresql:///pipstep';

const SCRIPT_PATH = path.join(__dirname, 'manage_database.py');

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runCreateCommand('create', databaseUrl);
}

/** Creates an empty database with a unique name, and returns its URL. */
export function createDisposableDatabase(): Promise<string> {
  return runCreateCommand('create-disposable', getDatabaseUrl());
}

export async function dropDisposableDatabase(databaseUrl: string): Promise<void> {
  await runPython([SCRIPT_PATH, 'drop-disposable'], { DATABASE_URL: databaseUrl });
}

async function runCreateCommand(command: string, databaseUrl: string): Promise<string> {
  try {
    return await runPython([SCRIPT_PATH, command], { DATABASE_URL: databaseUrl });
  } catch (error) {
    if (error instanceof MissingPackagesError) {
      throw error;
    }
    const advice = 'Start PostgreSQL, or set DATABASE_URL to a login that may create databases';
    throw new Error(`${advice} (${(error as Error).message}).`, { cause: error });
  }
}
