import { v7 as createUuid } from "uuid";

import { listQueue, type QueueItem } from "@/database/repositories/queue";
import type { Records, Role } from "@/domain/records";

import { createTestMediaPlatform } from "../app/tests/support/testMediaPlatform";
import {
  type HeadlessDevice,
  type HeadlessUser,
  openHeadlessDevice,
} from "../dev/headless/headlessDevice";
import { DeviceDatabase } from "./DeviceDatabase";
import { FaultyNetwork } from "./FaultyNetwork";
import type { Simulation } from "./Simulation";

const MAX_SKEW_MS = 10 * 60 * 1000;

/** A headless device with a skewed clock, a faulty network and crashes. */
export class SimulatedDevice {
  readonly database = new DeviceDatabase();
  readonly platform = createTestMediaPlatform();
  readonly network: FaultyNetwork;
  /** `launch` sets these three. The last two are as of `refresh`. */
  app!: HeadlessDevice;
  records!: Records;
  queue!: QueueItem[];
  /** The queued changes that have no result yet, in any epoch. */
  readonly unsettledIds = new Set<string>();
  /** By record id, the revision of the latest editing pass. */
  readonly revisionIds = new Map<string, string>();
  isSyncing = false;
  private readonly skewMs: number;
  private idCount = 0;

  constructor(
    private readonly simulation: Simulation,
    readonly index: number,
    readonly user: HeadlessUser,
    /** The user's role on the server. */
    public role: Role | "removed",
  ) {
    this.skewMs = simulation.random.nextInteger(-MAX_SKEW_MS, MAX_SKEW_MS);
    this.network = new FaultyNetwork(simulation, this.database);
    this.platform.transfer = this.network.wrapTransfer(this.platform.transfer);
  }

  async launch(): Promise<void> {
    const { server, random, errors } = this.simulation;
    const now = (): number => server.timeMs + this.skewMs;
    this.app = await openHeadlessDevice({
      apiUrl: server.backend.apiUrl,
      companyId: server.companyId,
      user: this.user,
      role: this.role === "planner" ? "planner" : "auditor",
      connection: this.database.connect(),
      platform: this.platform,
      adapter: this.network.adapter,
      now,
      createId: () =>
        createUuid({
          msecs: now(),
          seq: this.idCount++,
          random: random.nextBytes(),
        }),
      reportError: (error) => {
        if (!this.database.hasCrashed) errors.push(error);
      },
    });
    await this.refresh();
  }

  async refresh(): Promise<void> {
    this.records = await this.database.readRecords();
    this.queue = await this.database.runUninterrupted(() =>
      listQueue(this.app.store),
    );
    const pendingIds = new Set(this.listPending().map(({ id }) => id));
    for (const id of this.unsettledIds) {
      if (!pendingIds.has(id)) this.unsettledIds.delete(id);
    }
  }

  listPending(): QueueItem[] {
    return this.queue.filter(({ state }) => state !== "rejected");
  }

  async close(): Promise<void> {
    await this.app.close();
    await this.database.close();
  }
}
