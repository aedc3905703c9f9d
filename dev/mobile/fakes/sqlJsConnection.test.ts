import initSqlJs from 'sql.js';

import { createSqlJsConnection } from './sqlJsConnection';

async function createConnection() {
  const { Database } = await initSqlJs();
  const database = new Database();
  const connection = createSqlJsConnection(database);
  connection.execSync(`
    CREATE TABLE items (id INTEGER PRIMARY KEY, name TEXT UNIQUE);
    INSERT INTO items (name) VALUES ('a'), ('b');
  `);
  return { database, connection };
}

it('returns rows as objects', async () => {
  const { connection } = await createConnection();

  const result = connection.prepareSync('SELECT name FROM items').executeSync([]);

  expect(result.getAllSync()).toEqual([{ name: 'a' }, { name: 'b' }]);
});

it('returns raw rows as arrays', async () => {
  const { connection } = await createConnection();
  const statement = connection.prepareSync('SELECT id, name FROM items WHERE name = ?');

  expect(statement.executeForRawResultSync(['b']).getAllSync()).toEqual([[2, 'b']]);
});

it('returns null as the first row of an empty result', async () => {
  const { connection } = await createConnection();

  const result = connection.prepareSync('SELECT * FROM items WHERE id = 9').executeSync([]);

  expect(result.getFirstSync()).toBeNull();
});

it('reports changes and lastInsertRowId', async () => {
  const { connection } = await createConnection();

  const result = connection.prepareSync('INSERT INTO items (name) VALUES (?)').executeSync(['c']);

  expect(result).toMatchObject({ changes: 1, lastInsertRowId: 3 });
});

it('keeps a statement usable after a constraint error', async () => {
  const { connection } = await createConnection();
  const statement = connection.prepareSync('INSERT INTO items (name) VALUES (?)');

  expect(() => statement.executeSync(['a'])).toThrow('UNIQUE constraint failed');
  expect(statement.executeSync(['c']).changes).toBe(1);
});

it('keeps a statement usable after export()', async () => {
  const { database, connection } = await createConnection();
  const statement = connection.prepareSync('SELECT count(*) AS rowCount FROM items');

  database.export();

  expect(statement.executeSync([]).getFirstSync()).toEqual({ rowCount: 2 });
});

it('keeps pragmas after export()', async () => {
  const { database, connection } = await createConnection();
  connection.execSync('PRAGMA foreign_keys = ON');

  database.export();

  const result = connection.prepareSync('PRAGMA foreign_keys').executeSync([]);
  expect(result.getFirstSync()).toEqual({ foreign_keys: 1 });
});

it('fails a commit while a RETURNING statement has unread rows', async () => {
  const { connection } = await createConnection();
  connection.execSync('BEGIN');

  connection.prepareSync('DELETE FROM items RETURNING id').executeSync([]);

  expect(() => connection.execSync('COMMIT')).toThrow('SQL statements in progress');
});
