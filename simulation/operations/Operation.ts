import type { LocalStore } from "@/database/LocalStore";
import {
  type AuditDetail,
  getAudit,
} from "@/database/repositories/auditQueries";
import type { Audit } from "@/domain/records";

import { assertInvariant } from "../invariants/assertInvariant";
import { checkPendingEditsDisplayed } from "../invariants/device";
import type { Random } from "../Random";
import type { SimulatedDevice } from "../SimulatedDevice";
import type { Simulation } from "../Simulation";
import {
  type Entry,
  includesEntry,
  indexValues,
  listChangeEntries,
  listCurrentEntries,
} from "../values";

/** One thing that a user does on a device, through the app's repositories. */
export type Operation = (context: OperationContext) => Promise<void>;

export class OperationContext {
  readonly random: Random;
  readonly store: LocalStore;

  constructor(
    readonly simulation: Simulation,
    readonly device: SimulatedDevice,
  ) {
    this.random = simulation.random;
    this.store = device.app.store;
  }

  /** Returns text that no other edit has. */
  createText(): string {
    return `d${this.device.index}-${this.random.nextBytes().toString("hex", 0, 4)}`;
  }

  /** Sometimes continues the last editing pass of a record, as autosave does. */
  pickRevisionId(recordId: string): string {
    const { revisionIds } = this.device;
    const lastId = this.random.nextBoolean() && revisionIds.get(recordId);
    const revisionId = lastId || this.store.createId();
    revisionIds.set(recordId, revisionId);
    return revisionId;
  }

  pickLiveRecord<Item extends { deleted: boolean }>(items: Item[]): Item {
    return this.random.pickItem(items.filter(({ deleted }) => !deleted));
  }

  /** Prefers the oldest audit, so that devices often edit the same records. */
  async pickOpenAudit(): Promise<AuditDetail> {
    const isOpen = (audit: Audit) => !audit.deleted && !audit.closedAt;
    const audits = this.device.records.audits.filter(isOpen);
    const { id } = this.random.pickItem(
      this.random.nextBoolean(60) ? audits.slice(0, 1) : audits,
    );
    const audit = await getAudit(this.store, id);
    if (!audit) throw new Error(`getAudit returned null for live audit ${id}.`);
    return audit;
  }

  /** Runs one save, and records the values that its user meant to set. */
  async recordEdit(
    save: () => Promise<Entry[] | undefined>,
    timeMs = this.simulation.server.timeMs,
  ): Promise<void> {
    const { device } = this;
    const { journal, log } = this.simulation;
    const previousRecords = device.records;
    const getPreviousValue = indexValues(previousRecords);
    const previousChanges = new Set(
      device.queue.map(({ change }) => JSON.stringify(change)),
    );

    const entries = (await save()) ?? [];
    await device.refresh();
    const changes = device
      .listPending()
      .map(({ change }) => change)
      .filter((change) => !previousChanges.has(JSON.stringify(change)));
    for (const { id, entity, op } of changes) {
      journal.changeIds.add(id);
      device.unsettledIds.add(id);
      log(`  queued ${op} ${entity} as change ${id}`);
    }

    for (const entry of entries) {
      const previousValue = getPreviousValue(entry.key);
      const change = changes.findLast((candidate) =>
        includesEntry(listChangeEntries(candidate), entry),
      );
      const isQueued = change !== undefined || previousValue === entry.value;
      assertInvariant(3, isQueued, "a saved edit is not queued", entry);
      if (change) {
        log(`  set ${entry.key}`);
        journal.edits.push({
          ...entry,
          previousValue,
          deviceIndex: device.index,
          timeMs,
          changeId: change.id,
        });
      }
    }

    const getValue = indexValues(device.records);
    for (const { key, value } of listCurrentEntries(previousRecords)) {
      const isEdited = entries.some((entry) => entry.key === key);
      const isKept = isEdited || getValue(key) === value;
      assertInvariant(4, isKept, `an unrelated save changed ${key}`);
    }
    checkPendingEditsDisplayed(device);
  }
}
