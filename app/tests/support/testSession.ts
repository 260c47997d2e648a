import type { Company, Records, Role, User } from "@/domain/records";
import { createAccountStorage } from "@/session/accountStorage";
import { createSessionManager } from "@/session/createSessionManager";
import type { SessionManager } from "@/session/SessionManager";

import { noContentResponse, okResponse } from "./fakeHttpServer";
import { buildPage } from "./syncResponses";
import { createTestCorePlatform } from "./testCorePlatform";
import { createTestMediaPlatform } from "./testMediaPlatform";

const startedSessions: SessionManager[] = [];

// An open workspace holds the timers of its sync engine and live client.
afterEach(() =>
  Promise.all(startedSessions.splice(0).map((session) => session.stop())),
);

export const testCompany: Company = {
  id: "00000000-0000-7000-8000-0000000000c1",
  code: "SAMPLE",
  name: "Sample Manufacturing",
  role: "planner",
};

export const secondCompany: Company = {
  id: "00000000-0000-7000-8000-0000000000c2",
  code: "LOGISTICS",
  name: "Sample Logistics",
  role: "auditor",
};

export const createTestUser = (companies = [testCompany]): User => ({
  id: "00000000-0000-7000-8000-0000000000a1",
  email: "lead@example.test",
  displayName: "Lead Auditor",
  language: "en",
  companies,
  companyIds: companies.map(({ id }) => id),
});

export function getWorkspace(session: SessionManager) {
  const state = session.store.getState();
  if (state.status !== "signedIn") {
    throw new Error(`Expected status signedIn, actual ${state.status}`);
  }
  return state.workspace;
}

interface TestDeviceOptions {
  role?: Role;
  /** Defaults to `testCompany` with `role`. The first is the active one. */
  companies?: Company[];
  /** What `GET /sync` returns for the first company. */
  records?: Partial<Records>;
}

/**
 * A device that nobody has signed in on, with "Sync automatically" off, and a
 * fake server that knows one user. `POST /sync/changes` has no handler.
 */
export async function createTestDevice({
  role = "planner",
  companies = [{ ...testCompany, role }],
  records,
}: TestDeviceOptions = {}) {
  const core = createTestCorePlatform();
  const media = createTestMediaPlatform();
  const { server } = core;
  const user = createTestUser(companies);
  const tokens = { sessionToken: "session-1", refreshToken: "refresh-1" };
  const { id, email, displayName } = user;

  server.setRoute("POST /auth/sign-in", okResponse({ ...tokens, user }));
  server.setRoute("POST /auth/sign-out", noContentResponse);
  server.setRoute("GET /me", okResponse(user));
  server.setRoute(
    "GET /capabilities",
    okResponse({ dictationLanguages: ["en", "es"] }),
  );
  server.setRoute("GET /sync", ({ headers }) => {
    const company = companies.find((it) => it.id === headers["X-Company-Id"]);
    const member = { id, email, displayName, role: company?.role ?? role };
    return okResponse(
      buildPage({
        role: member.role,
        members: [{ ...member, removed: false }],
        ...(company === companies[0] ? records : {}),
      }),
    );
  });

  const apiUrl = "https://api.example.test";
  const session = createSessionManager({ apiUrl, core, media });
  startedSessions.push(session);
  await session.preferences.update({ syncAutomatically: false });
  return { apiUrl, core, media, server, session, user, tokens };
}

/** A device with a restored session, a real store and one completed pull. */
export async function createTestSession(options?: TestDeviceOptions) {
  const device = await createTestDevice(options);
  const { core, session, user, tokens } = device;
  const storage = createAccountStorage(core);
  const account = {
    user,
    activeCompanyId: null,
    formerCompanies: [],
    verifier: null,
    failures: null,
  };
  await storage.saveAccount(account);
  await storage.saveTokens(user.id, tokens);
  await storage.saveLastUse(account, true);

  await session.start();
  const [firstFailure] = [...core.loggedErrors, ...core.reportedErrors];
  if (firstFailure) throw firstFailure.error;
  await getWorkspace(session).sync.sync();
  return { ...device, workspace: getWorkspace(session) };
}
