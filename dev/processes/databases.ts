import { Client, escapeIdentifier } from "pg";

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of another database on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement in the server's `postgres` database. */
async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${String(error)}): start it or set DATABASE_URL.`,
    );
  });
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

export function requirePostgres(databaseUrl: string): Promise<void> {
  return runStatement(databaseUrl, "SELECT 1");
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}

export function createDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return runStatement(databaseUrl, `CREATE DATABASE ${name}`);
}
