import { v7 as createId } from "uuid";

import type { Change } from "@/domain/records";

import type { Schemas } from "./apiClient";

type Upsert = Schemas["UpsertChange"];

export function createUpsert<Entity extends Upsert["entity"]>(
  entity: Entity,
  entityId: string,
  payload: Extract<Upsert, { entity: Entity }>["payload"],
): Change {
  return { id: createId(), entity, entityId, op: "upsert", payload } as Change;
}
