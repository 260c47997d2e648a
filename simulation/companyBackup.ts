// A restore of one company's rows. It takes milliseconds, where pg_restore
// takes a second; restore.test.ts covers the real procedure.
import { type Client, escapeIdentifier } from "pg";

/** The administrator repeats account changes after a restore. */
const ACCOUNT_TABLES = [
  "company_clocks",
  "invitations",
  "memberships",
  "outbox",
];

/** Returns a function that restores the rows and rotates the epoch. */
export async function backUpCompany(
  database: Client,
  companyId: string,
): Promise<() => Promise<void>> {
  const { rows } = await database.query<{ name: string }>(
    `SELECT table_name AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'company_id' AND table_name <> ALL($1)`,
    [ACCOUNT_TABLES],
  );
  const tables = rows.map(({ name }) => escapeIdentifier(name));
  const joinTables = (format: (table: string, index: number) => string) =>
    tables.map(format).join();
  const backup = await database.query<string[]>({
    text: `SELECT ${joinTables((table) => `(SELECT json_agg(item)::text FROM ${table} item WHERE company_id = $1)`)}`,
    values: [companyId],
    rowMode: "array",
  });

  // Foreign keys are checked at the end of a statement, so order is irrelevant.
  return async () => {
    await database.query(
      `WITH ${joinTables((table, index) => `step${index} AS (DELETE FROM ${table} WHERE company_id = $1)`)}
       UPDATE company_clocks SET epoch = gen_random_uuid() WHERE company_id = $1`,
      [companyId],
    );
    await database.query(
      `WITH ${joinTables((table, index) => `step${index} AS (INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $${index + 1}))`)}
       SELECT 1`,
      backup.rows[0],
    );
  };
}
