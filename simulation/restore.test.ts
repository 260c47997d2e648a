import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cp, rename, rm } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";

import { saveFinding } from "@/database/repositories/findings";
import { countQueue } from "@/database/repositories/queue";

import { createDatabase, dropDatabase } from "../dev/processes/databases";
import { buildGoPackage } from "../dev/processes/devServer";
import { openRecoveryFixture, QUESTION_COUNT } from "./support/recoveryFixture";
import { startTestServer, type TestServer } from "./support/TestServer";

const runCommand = promisify(execFile);

/** Follows docs/operations.md, and returns a function that restores. */
async function backUpServer(server: TestServer) {
  const { databaseUrl, dataDirectory } = server;
  const getPath = (name: string) => path.join(dataDirectory, name);
  await runCommand("pg_dump", [
    "--format=custom",
    `--file=${getPath("dump")}`,
    databaseUrl,
  ]);
  await cp(getPath("media"), getPath("media-backup"), { recursive: true });

  return async () => {
    await server.kill();
    await dropDatabase(databaseUrl);
    await rm(getPath("media"), { recursive: true });

    await createDatabase(databaseUrl);
    await runCommand("pg_restore", [
      "--no-owner",
      "--exit-on-error",
      `--dbname=${databaseUrl}`,
      getPath("dump"),
    ]);
    await rename(getPath("media-backup"), getPath("media"));
    await buildGoPackage("./cmd/clausemark", getPath("clausemark"));
    const env = { ...process.env, DATABASE_URL: databaseUrl };
    await runCommand(getPath("clausemark"), ["migrate"], { env });
    await runCommand(getPath("clausemark"), ["epoch", "rotate"], { env });
    await server.restart();
  };
}

void test("acknowledged changes and uploaded media return after pg_restore", async () => {
  await using cleanup = new AsyncDisposableStack();
  const server = await startTestServer(cleanup);
  const fixture = await openRecoveryFixture(cleanup, server);
  const { auditId, device, observer } = fixture;
  await fixture.answerAllQuestions("Before the backup");
  const earlierPhoto = await fixture.takePhoto();
  await device.sync();
  const restoreServer = await backUpServer(server);
  await fixture.answerAllQuestions("After the backup");
  await saveFinding(device.store, {
    auditId,
    questionId: null,
    description: "No guard",
    severity: "major",
  });
  const laterPhoto = await fixture.takePhoto();
  await device.sync();
  const expected = await observer.pull();

  await restoreServer();
  assert.deepEqual((await observer.pull()).findings, []);
  assert.equal(await observer.downloadFile(laterPhoto.id), null);
  await device.sync();

  const actual = await observer.pull();
  assert.deepEqual(
    actual.answers.map(({ note, rev }) => ({ note, rev })),
    Array(QUESTION_COUNT).fill({ note: "After the backup", rev: 2 }),
  );
  assert.deepEqual(
    actual.findings.map(({ id, description }) => [id, description]),
    expected.findings.map(({ id }) => [id, "No guard"]),
  );
  assert.deepEqual(actual.evidence.map(({ remoteKey }) => remoteKey).sort(), [
    earlierPhoto.id,
    laterPhoto.id,
  ]);
  for (const { id, content } of [earlierPhoto, laterPhoto]) {
    assert.ok((await observer.downloadFile(id))?.equals(content));
  }
  const { pendingCount, rejectedCount } = await countQueue(device.store);
  assert.deepEqual([pendingCount, rejectedCount], [0, 0]);
});
