import { createHash } from "node:crypto";

import { listSystems } from "@/database/repositories/systems";

import { errorResponse, okResponse } from "../support/fakeHttpServer";
import {
  buildAudit,
  buildEvidence,
  buildPhotoFile,
  buildTemplate,
} from "../support/recordBuilders";
import {
  acceptPushes,
  countUnsentChanges,
  credentials,
  queueChange,
  waitForStatus,
} from "../support/sessionActions";
import { buildPage } from "../support/syncResponses";
import {
  createTestSession,
  createTestUser,
  getWorkspace,
  secondCompany,
  testCompany,
} from "../support/testSession";

const companies = [testCompany, secondCompany];

test("each company has its own role", async () => {
  const { session } = await createTestSession({ companies });

  await session.switchCompany(secondCompany.id);

  expect(getWorkspace(session).company).toEqual(secondCompany);
});

test("the active company survives a restart", async () => {
  const { session } = await createTestSession({ companies });
  await session.switchCompany(secondCompany.id);

  await session.start();

  expect(getWorkspace(session).company.id).toBe(secondCompany.id);
});

test("changes survive a switch and are not sent to the other company", async () => {
  const { session, server } = await createTestSession({ companies });
  acceptPushes(server);
  await queueChange(session);

  await session.switchCompany(secondCompany.id);
  await getWorkspace(session).sync.sync();

  expect(server.listRequests("POST /sync/changes")).toEqual([]);
  expect(await countUnsentChanges(session)).toEqual({ [testCompany.name]: 1 });
});

test("adding a company signs out and makes it the active one", async () => {
  const { session, server } = await createTestSession();
  server.setRoute("POST /companies", okResponse(secondCompany));

  await session.addCompany("logistics");

  expect(session.store.getState()).toEqual({
    status: "signedOut",
    lastAccount: { email: credentials.email, companyName: secondCompany.name },
    notice: { kind: "companyAdded", companyName: secondCompany.name },
  });
});

test("a role that a pull reports replaces the stored one", async () => {
  const { session, server, workspace } = await createTestSession();
  server.setRoute("GET /sync", okResponse(buildPage({ role: "auditor" })));

  await workspace.sync.sync();

  expect(getWorkspace(session).company.role).toBe("auditor");
});

test("that role also holds after a restart without a connection", async () => {
  const { session, server, workspace, core } = await createTestSession();
  server.setRoute("GET /sync", okResponse(buildPage({ role: "auditor" })));
  await workspace.sync.sync();
  core.setOnline(false);

  await session.start();

  expect(getWorkspace(session).company.role).toBe("auditor");
});

describe("a removed member", () => {
  const syncedSystem = {
    id: "00000000-0000-7000-8000-000000000051",
    name: "Synced system",
    category: "quality",
    deleted: false,
  } as const;

  async function createRemovedSession() {
    const device = await createTestSession({
      companies,
      records: { systems: [syncedSystem] },
    });
    const { session, server, workspace } = device;
    await queueChange(session, "Unsent system");
    server.setRoute("POST /sync/changes", errorResponse(403, "not_a_member"));
    await workspace.sync.sync();
    await waitForStatus(session, "noCompany");
    return device;
  }

  test("is told so, with the count of the changes that are kept", async () => {
    const { session } = await createRemovedSession();

    expect(session.store.getState()).toMatchObject({
      user: { companies: [secondCompany] },
      removedFrom: { companyName: testCompany.name, unsentCount: 1 },
    });
  });

  test("keeps the queue and none of the server's records", async () => {
    const { session, core } = await createRemovedSession();
    jest.spyOn(core.network, "isOnline").mockReturnValue(false);

    await session.reloadUser();

    const systems = await listSystems(getWorkspace(session).store);
    expect(systems.map(({ name }) => name)).toEqual(["Unsent system"]);
  });

  test("keeps no downloaded photo", async () => {
    const template = buildTemplate();
    const audit = buildAudit({
      systemId: syncedSystem.id,
      templateId: template.id,
    });
    const content = Buffer.from("photo content");
    const photo = buildEvidence({
      auditId: audit.id,
      kind: "photo",
      text: null,
      remoteKey: "photo",
      file: {
        ...buildPhotoFile(),
        byteSize: content.length,
        sha256: createHash("sha256").update(content).digest("hex"),
      },
    });
    const { session, server, workspace, media } = await createTestSession();
    media.transfer.downloadFile = () =>
      Promise.resolve({
        status: 200,
        uri: media.files.addCacheFile(content),
      });
    server.setRoute(
      "GET /sync",
      okResponse(
        buildPage({
          templates: [template],
          audits: [audit],
          evidence: [photo],
        }),
      ),
    );
    await workspace.sync.sync();
    await workspace.media.createDecryptedCopy(photo);
    expect(media.files.documents.size).toBeGreaterThan(0);
    server.setRoute("GET /me", okResponse(createTestUser([])));

    await session.reloadUser();

    expect([...media.files.documents.keys()]).toEqual([]);
  });

  test("sends the queue after being invited back", async () => {
    const { session, server } = await createRemovedSession();
    acceptPushes(server);

    await session.reloadUser();
    await getWorkspace(session).sync.sync();

    expect(await countUnsentChanges(session)).toEqual({});
  });

  test("is told at the next sign-in if the removal happened while signed out", async () => {
    const { session, server, tokens } = await createTestSession();
    await queueChange(session);
    await session.signOut();
    server.setRoute(
      "POST /auth/sign-in",
      okResponse({ ...tokens, user: createTestUser([]) }),
    );

    await session.signIn(credentials);

    expect(session.store.getState()).toMatchObject({
      status: "noCompany",
      removedFrom: { companyName: testCompany.name, unsentCount: 1 },
    });
  });
});
