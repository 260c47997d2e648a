import {
  createAction,
  deleteAction,
  updateAction,
} from "@/database/repositories/actions";
import type { ActionFields } from "@/domain/records";

import { createDeleteEntry, listActionEntries } from "../values";
import type { Operation, OperationContext } from "./Operation";

function pickOwnerId({ random, simulation }: OperationContext): string {
  return random.pickItem(simulation.devices).user.id;
}

export const addAction: Operation = (context) =>
  context.recordEdit(async () => {
    const finding = context.pickLiveRecord(context.device.records.findings);
    const fields = {
      ownerId: pickOwnerId(context),
      action: context.createText(),
      dueDate: "2030-06-01",
    };
    const id = await createAction(context.store, {
      findingId: finding.id,
      fields,
    });
    return listActionEntries(id, fields);
  });

export const editAction: Operation = (context) =>
  context.recordEdit(async () => {
    const { random, store, device } = context;
    const { id } = context.pickLiveRecord(device.records.actions);
    const fields = random.pickItem<ActionFields>([
      { action: context.createText() },
      { ownerId: pickOwnerId(context) },
      { status: random.pickItem(["open", "done", "verified"] as const) },
    ]);
    await updateAction(store, { id, fields });
    return listActionEntries(id, fields);
  });

export const removeAction: Operation = (context) =>
  context.recordEdit(async () => {
    const { id } = context.pickLiveRecord(context.device.records.actions);
    await deleteAction(context.store, id);
    return [createDeleteEntry("action", id)];
  });
