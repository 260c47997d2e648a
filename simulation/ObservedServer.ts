import type { Client } from "pg";

import type { Records } from "@/domain/records";
import type { PushRequest, PushResponse } from "@/sync/SyncTransport";

import { type ApiClient, sendRequest } from "../dev/seed/apiClient";
import { backUpCompany } from "./companyBackup";
import {
  checkRepeatedChanges,
  checkServerRecords,
  checkServerTransition,
  type Delivery,
} from "./invariants/server";
import type { Journal } from "./Journal";

export const START_TIME_MS = Date.UTC(2030, 0, 7, 9);

/** What the seeds of one worker share. */
export interface Backend {
  apiUrl: string;
  database: Client;
}

export async function setServerTime(
  { apiUrl }: Backend,
  unixMs: number,
): Promise<void> {
  await sendRequest("PUT", `${apiUrl}/dev/clock`, { unixMs });
}

/** One company on the server, checked after every write. */
export class ObservedServer {
  /** The true time. `publishTime` sends it to the server. */
  timeMs = START_TIME_MS;
  wasRestored = false;
  /** By change id, the first delivery in the current epoch. */
  private readonly deliveries = new Map<string, Delivery>();

  constructor(
    readonly backend: Backend,
    readonly companyId: string,
    /** A planner who has no device. */
    readonly observer: ApiClient,
    public records: Records,
    private readonly journal: Journal,
  ) {}

  publishTime(): Promise<void> {
    return setServerTime(this.backend, this.timeMs);
  }

  async observeWrite(): Promise<void> {
    const before = this.records;
    this.records = await this.observer.pull();
    checkServerRecords(this.records, this.timeMs, this.journal);
    checkServerTransition(before, this.records);
  }

  async observePush(
    { changes }: PushRequest,
    { results }: PushResponse,
  ): Promise<void> {
    const before = this.records;
    await this.observeWrite();
    const deliveries = changes.map((change, index) => ({
      change,
      status: results[index]?.status,
    }));
    checkRepeatedChanges(this.deliveries, deliveries, before, this.records);
    deliveries.forEach((item) => this.deliveries.set(item.change.id, item));
  }

  /** Returns a function that restores the backup under a new epoch. */
  async createBackup(): Promise<() => Promise<void>> {
    const restore = await backUpCompany(this.backend.database, this.companyId);
    return async () => {
      await restore();
      // A device sends acknowledged changes again, but not rejected ones.
      for (const [id, { status }] of this.deliveries) {
        if (status === "rejected") this.journal.changeIds.delete(id);
      }
      this.deliveries.clear();
      this.wasRestored = true;
      this.records = await this.observer.pull();
    };
  }

  /** By change id, whether the change was accepted. */
  async readChangeLog(): Promise<Map<string, boolean>> {
    const { rows } = await this.backend.database.query<[string, boolean]>({
      text: "SELECT id, status <> 'rejected' FROM change_log WHERE company_id = $1",
      values: [this.companyId],
      rowMode: "array",
    });
    return new Map(rows);
  }
}
