// A restore of one company's rows. It takes milliseconds, where pg_restore
// takes a second; restore.test.ts covers the real procedure.
import type { Client } from "pg";

interface Table {
  name: string;
  columns: string;
}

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
  const { rows: tables } = await database.query<Table>(
    `SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ',') AS columns
     FROM information_schema.columns
     WHERE table_schema = 'public' AND is_generated = 'NEVER' AND table_name <> ALL($1)
     GROUP BY table_name HAVING bool_or(column_name = 'company_id')`,
    [ACCOUNT_TABLES],
  );
  const selects = tables.map(
    ({ name }) =>
      `(SELECT json_agg(item)::text FROM ${name} item WHERE company_id = $1)`,
  );
  const deletes = tables.map(
    ({ name }, index) =>
      `step${index} AS (DELETE FROM ${name} WHERE company_id = $1)`,
  );
  const inserts = tables.map(
    (
      { name, columns },
      index,
    ) => `step${index} AS (INSERT INTO ${name} (${columns})
      SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $${index + 1}))`,
  );
  const backup = await database.query<string[]>({
    text: `SELECT ${selects.join()}`,
    values: [companyId],
    rowMode: "array",
  });

  // Foreign keys are checked at the end of a statement, so order is irrelevant.
  return async () => {
    await database.query(
      `WITH ${deletes.join()}
       UPDATE company_clocks SET epoch = gen_random_uuid() WHERE company_id = $1`,
      [companyId],
    );
    await database.query(`WITH ${inserts.join()} SELECT 1`, backup.rows[0]);
  };
}
