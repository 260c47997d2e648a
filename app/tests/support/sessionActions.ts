import { saveSystem } from "@/database/repositories/systems";
import type { RejectionReason } from "@/domain/records";
import type { SessionManager, SessionState } from "@/session/SessionManager";
import type { PushRequest } from "@/sync/SyncTransport";

import { type FakeHttpServer, okResponse } from "./fakeHttpServer";
import { createPushResponse } from "./syncResponses";
import { getWorkspace } from "./testSession";

export const credentials = {
  email: "lead@example.test",
  password: "correct password",
};

/** Queues one change in the active company. The user must be its planner. */
export async function queueChange(session: SessionManager, name = "Quality") {
  const { store } = getWorkspace(session);
  await saveSystem(store, { id: store.createId(), name, category: "quality" });
}

export function acceptPushes(server: FakeHttpServer) {
  server.setRoute("POST /sync/changes", ({ body }) =>
    okResponse(createPushResponse(body as PushRequest)),
  );
}

export function rejectPushes(server: FakeHttpServer, reason: RejectionReason) {
  server.setRoute("POST /sync/changes", ({ body }) =>
    okResponse(createPushResponse(body as PushRequest, {}, reason)),
  );
}

/** Returns the count of unsent changes by company name. */
export async function countUnsentChanges(session: SessionManager) {
  const entries = await session.listUnsentChanges();
  return Object.fromEntries(
    entries.map(({ company, count }) => [company.name, count]),
  );
}

export function waitForStatus(
  { store }: SessionManager,
  expectedStatus: SessionState["status"],
): Promise<SessionState> {
  return new Promise((resolve) => {
    const checkState = (state: SessionState) => {
      if (state.status === expectedStatus) resolve(state);
    };
    store.subscribe(checkState);
    checkState(store.getState());
  });
}
