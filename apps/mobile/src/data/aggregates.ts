import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

export function sumOrZero(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${expression}), 0)`;
}

export function maxOrZero(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(max(${expression}), 0)`;
}

/** Runs an aggregate query without GROUP BY, which always returns one row. */
export function getAggregateRow<Row>(query: { get: () => Row | undefined }): Row {
  return query.get() as Row;
}
