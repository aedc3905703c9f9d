import type { SQLiteStatement } from 'expo-sqlite';
import type { Database, SqlValue, Statement } from 'sql.js';

import type { SqliteConnection } from '@/services/storage/storage';

type ExecutionResult<Row> = {
  changes: number;
  lastInsertRowId: number;
  getFirstSync: () => Row | null;
  getAllSync: () => Row[];
};

/**
 * Adapts sql.js to the part of expo-sqlite that Drizzle's driver calls. As in expo-sqlite, an
 * execution steps once, and the statement stays active until its remaining rows are read.
 * `onExecute` is called before each execution.
 */
export function createSqlJsConnection(
  database: Database,
  onExecute?: () => void,
): SqliteConnection {
  const rowIdStatement = database.prepare('SELECT last_insert_rowid()');

  function getLastInsertRowId(): number {
    const [rowId] = rowIdStatement.get([]);
    rowIdStatement.reset();
    return Number(rowId);
  }

  function executeStatement<Row>(
    statement: Statement,
    parameters: SqlValue[],
    readRow: () => Row,
  ): ExecutionResult<Row> {
    onExecute?.();
    statement.bind(parameters);
    const firstRow = statement.step() ? readRow() : null;

    return {
      changes: database.getRowsModified(),
      lastInsertRowId: getLastInsertRowId(),
      getFirstSync: () => firstRow,
      getAllSync: () => {
        if (firstRow === null) {
          return [];
        }
        const rows: Row[] = [firstRow];
        while (statement.step()) {
          rows.push(readRow());
        }
        return rows;
      },
    };
  }

  return {
    execSync: sql => {
      onExecute?.();
      database.exec(sql);
    },
    prepareSync: sql => {
      const statement = database.prepare(sql);
      // SQLiteStatement is a class with private members, so no other object is assignable to it.
      return {
        executeSync: (parameters: SqlValue[] = []) =>
          executeStatement(statement, parameters, () => statement.getAsObject()),
        executeForRawResultSync: (parameters: SqlValue[] = []) =>
          executeStatement(statement, parameters, () => statement.get()),
      } as unknown as SQLiteStatement;
    },
  };
}
