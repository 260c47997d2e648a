import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

/**
 * Returns a getter that calls `prepare` once per store. It is for the queries
 * of every save or sync: building one costs Drizzle more than SQLite needs to
 * run it.
 */
export function definePreparedQuery<Query>(
  prepare: (db: SqliteRemoteDatabase) => Query,
): (tx: { db: SqliteRemoteDatabase }) => Query {
  const queries = new WeakMap<SqliteRemoteDatabase, Query>();
  return ({ db }) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
