import { getTableColumns, getTableName } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import { COLLECTIONS, RECORD_TABLES } from "@/database/replica/recordTables";
import type { Records } from "@/domain/records";
import type { SqlConnection } from "@/platform/core/SqlConnection";

import { openNodeSqlConnection } from "../app/tests/support/nodeSqlConnection";

/** Columns that only the device has. */
const DERIVED_COLUMNS = new Set(["questionCount"]);

/** A device's SQLite database, which outlives the app's crashes. */
export class DeviceDatabase {
  hasCrashed = false;
  /** The app crashes when this reaches zero. */
  remainingStatementCount = Infinity;
  private readonly connection = openNodeSqlConnection();

  /** Returns the connection for one launch of the app. */
  connect(): SqlConnection {
    this.hasCrashed = false;
    return {
      execute: (script) =>
        this.runStatement(() => this.connection.execute(script)),
      query: (sql, parameters) =>
        this.runStatement(() => this.connection.query(sql, parameters)),
      close: () => Promise.resolve(),
    };
  }

  /** Runs a read of the simulation's own, during which the app cannot crash. */
  async runUninterrupted<Result>(read: () => Promise<Result>): Promise<Result> {
    const { remainingStatementCount } = this;
    this.remainingStatementCount = Infinity;
    const result = await read();
    this.remainingStatementCount = remainingStatementCount;
    return result;
  }

  close(): Promise<void> {
    return this.connection.close();
  }

  /** The records that screens show. */
  async readRecords(): Promise<Records> {
    const records: Record<string, unknown> = {};
    for (const collection of COLLECTIONS) {
      records[collection] = await this.readTable(
        RECORD_TABLES[collection].table,
      );
    }
    return records as Records;
  }

  private async readTable(table: SQLiteTable): Promise<object[]> {
    const columns = Object.values(getTableColumns(table)).filter(
      ({ name }) => !DERIVED_COLUMNS.has(name),
    );
    const names = columns.map(({ name }) => `"${name}"`).join();
    const rows = await this.connection.query(
      `select ${names} from "${getTableName(table)}" order by id`,
      [],
    );
    return rows.map((row) =>
      Object.fromEntries(
        columns.map((column, index) => [
          column.name,
          row[index] === null ? null : column.mapFromDriverValue(row[index]),
        ]),
      ),
    );
  }

  private async runStatement<Result>(
    run: () => Promise<Result>,
  ): Promise<Result> {
    if (this.remainingStatementCount-- === 0) {
      this.hasCrashed = true;
      // The savepoint opens a transaction if the app has none open.
      await this.connection.execute("SAVEPOINT crash; ROLLBACK");
    }
    if (this.hasCrashed) throw new Error("The app has crashed.");
    return run();
  }
}
