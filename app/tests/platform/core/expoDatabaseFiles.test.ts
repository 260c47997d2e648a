import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import { expoDatabaseFiles } from "@/platform/core/expoDatabaseFiles";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const KEY_HEX = "ab".repeat(32);

/** Logs each statement and answers every query with `rows`. */
function mockDatabase(rows: string[][]) {
  const statements: string[] = [];
  const result = { getAllAsync: () => Promise.resolve(rows) };
  const statement = {
    executeForRawResultAsync: () => Promise.resolve(result),
    finalizeAsync: jest.fn(),
  };
  const runStatement = (sql: string) => {
    statements.push(sql);
    return Promise.resolve(statement);
  };
  const database = {
    execAsync: runStatement,
    prepareAsync: runStatement,
    closeAsync: jest.fn(),
  };
  jest
    .mocked(openDatabaseAsync)
    .mockResolvedValue(database as unknown as SQLiteDatabase);
  return { database, statements };
}

test("sets the raw key before any other statement", async () => {
  const { statements } = mockDatabase([["4.7.0 community"]]);

  await expoDatabaseFiles.open("workspace", KEY_HEX);

  expect(statements[0]).toBe(`PRAGMA key = "x'${KEY_HEX}'"`);
});

test("refuses and closes a database that has no SQLCipher", async () => {
  const { database } = mockDatabase([]);

  await expect(expoDatabaseFiles.open("workspace", KEY_HEX)).rejects.toThrow(
    "cipher_version is empty",
  );
  expect(database.closeAsync).toHaveBeenCalled();
});
