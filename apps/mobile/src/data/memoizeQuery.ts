import type { Database } from './database';

/** Builds a query once for each database or transaction. Building costs more than a lookup by key. */
export function memoizeQuery<Query>(
  buildQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return database => {
    const query = queries.get(database) ?? buildQuery(database);
    queries.set(database, query);
    return query;
  };
}
