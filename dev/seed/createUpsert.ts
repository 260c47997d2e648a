import { v7 as createId } from "uuid";

import type { Change, PayloadOf, UpsertChange } from "@/domain/records";

export function createUpsert<Entity extends UpsertChange["entity"]>(
  entity: Entity,
  entityId: string,
  payload: PayloadOf<Entity>,
): Change {
  return { id: createId(), entity, entityId, op: "upsert", payload } as Change;
}
