import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { DatabaseFiles } from "./DatabaseFiles";
import type { SqlConnection, SqlValue } from "./SqlConnection";
import { createCachingQuery, type PreparedStatement } from "./statementCache";

const prepareStatement = async (
  database: SQLiteDatabase,
  sql: string,
): Promise<PreparedStatement> => {
  const statement = await database.prepareAsync(sql);
  return {
    async run(parameters) {
      const result =
        await statement.executeForRawResultAsync<Record<string, SqlValue>>(
          parameters,
        );
      return result.getAllAsync();
    },
    finalize: () => statement.finalizeAsync(),
  };
};

const createConnection = (database: SQLiteDatabase): SqlConnection => ({
  execute: (script) => database.execAsync(script),
  query: createCachingQuery((sql) => prepareStatement(database, sql)),
  // This also finalizes the cached statements.
  close: () => database.closeAsync(),
});

export const expoDatabaseFiles: DatabaseFiles = {
  async open(name, keyHex) {
    // expo-sqlite otherwise shares one connection per name.
    const connection = createConnection(
      await openDatabaseAsync(`${name}.db`, { useNewConnection: true }),
    );
    try {
      await connection.execute(`PRAGMA key = "x'${keyHex}'"`);
      // Plain SQLite ignores `PRAGMA key` and would store audits unencrypted.
      const [versionRow] = await connection.query("PRAGMA cipher_version", []);
      if (!versionRow?.[0]) {
        throw new Error("cipher_version is empty: the build lacks SQLCipher");
      }
      // On iOS, fsync without F_FULLFSYNC leaves a commit in the drive's cache.
      await connection.execute("PRAGMA fullfsync = ON");
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  },
};
