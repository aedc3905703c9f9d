import { createStore, get, promisifyRequest } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqliteConnection } from '@/services/storage/storage';

import { createSqlJsConnection } from '../fakes/sqlJsConnection';

const SNAPSHOT_KEY = 'snapshot';
const snapshotStore = createStore('pipstep-database', 'snapshots');

/** Returns a value that changes with each write to a row or to the schema. */
function getRevision(database: Database): string {
  const [result] = database.exec('SELECT total_changes(), * FROM pragma_schema_version');
  return String(result?.values);
}

function saveSnapshot(snapshot: Uint8Array): Promise<void> {
  return snapshotStore('readwrite', objectStore => {
    objectStore.put(snapshot, SNAPSHOT_KEY);
    // An automatic commit needs a later task of this page, which a reload would cancel.
    objectStore.transaction.commit();
    return promisifyRequest(objectStore.transaction);
  });
}

/** Opens a sql.js database that is loaded from IndexedDB and saved to it after writes. */
export async function openBrowserSqliteConnection(): Promise<SqliteConnection> {
  const [sqlJs, snapshot] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(SNAPSHOT_KEY, snapshotStore),
  ]);
  const database = new sqlJs.Database(snapshot);
  let savedRevision = getRevision(database);
  let isSaveScheduled = false;

  function saveChanges(): void {
    isSaveScheduled = false;
    const revision = getRevision(database);
    if (revision === savedRevision) {
      return;
    }
    savedRevision = revision;
    saveSnapshot(database.export()).catch(console.error);
  }

  /** Transactions are synchronous, so a microtask runs after their commit or rollback. */
  function scheduleSave(): void {
    if (isSaveScheduled) {
      return;
    }
    isSaveScheduled = true;
    queueMicrotask(saveChanges);
  }

  return createSqlJsConnection(database, scheduleSave);
}
