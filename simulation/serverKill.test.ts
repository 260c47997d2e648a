import assert from "node:assert/strict";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { request as createRequest } from "node:http";
import { after, before, test } from "node:test";
import { setTimeout } from "node:timers/promises";

import { type AxiosAdapter, getAdapter } from "axios";
import type { Client } from "pg";

import { countQueue } from "@/database/repositories/queue";
import type { UploadRequest } from "@/platform/media/FileTransfer";

import {
  openRecoveryFixture,
  QUESTION_COUNT,
  type RecoveryFixture,
} from "./support/recoveryFixture";
import {
  connectToDatabase,
  startTestServer,
  type TestServer,
} from "./support/TestServer";

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 60_000;

const cleanup = new AsyncDisposableStack();
let server: TestServer;
let database: Client;

before(async () => {
  server = await startTestServer(cleanup);
  database = await connectToDatabase(cleanup, server);
});
after(() => cleanup.disposeAsync());

async function waitUntil(isMet: () => Promise<boolean>) {
  const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  while (!(await isMet())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** Runs `start`, and kills the server while that waits to write to `table`. */
async function killAtWrite(table: string, start: () => Promise<void>) {
  await database.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
  const running = start();
  await waitUntil(async () => {
    const { rowCount } = await database.query(
      "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))",
    );
    return rowCount !== 0;
  });
  await server.kill();
  await database.query("ROLLBACK");
  await running;
}

/** Sends all but the end of the form, and kills the server as it spools it. */
async function killDuringUpload(upload: UploadRequest, content: Buffer) {
  const form = new FormData();
  Object.entries(upload.fields).forEach(([name, text]) =>
    form.append(name, text),
  );
  form.append("file", new Blob([new Uint8Array(content)]));
  const encoded = new Response(form);
  const request = createRequest(upload.url, {
    method: "POST",
    headers: { ...upload.headers, ...Object.fromEntries(encoded.headers) },
  });
  const failure = once(request, "error");
  request.write((await encoded.bytes()).subarray(0, content.length / 2));
  await waitUntil(async () =>
    (await readdir(server.dataDirectory)).some((name) =>
      name.startsWith("multipart-"),
    ),
  );
  await server.kill();
  await failure;
}

async function restartAndSync({ device }: RecoveryFixture) {
  assert.notEqual((await countQueue(device.store)).pendingCount, 0);
  await server.restart();
  await device.sync();
  const { pendingCount, rejectedCount } = await countQueue(device.store);
  assert.deepEqual([pendingCount, rejectedCount], [0, 0]);
}

async function assertAnswersSavedOnce({ observer }: RecoveryFixture) {
  const { answers, snapshots } = await observer.pull();
  assert.deepEqual(
    answers.map(({ note, rev }) => ({ note, rev })),
    Array(QUESTION_COUNT).fill({ note: "Checked", rev: 1 }),
  );
  assert.deepEqual(snapshots, []);
}

async function assertPhotoStoredOnce(
  { observer, countStoredFiles }: RecoveryFixture,
  photo: { id: string; content: Buffer },
) {
  const { evidence } = await observer.pull();
  assert.deepEqual(
    evidence.map(({ remoteKey }) => remoteKey),
    [photo.id],
  );
  assert.ok((await observer.downloadFile(photo.id))?.equals(photo.content));
  assert.equal(await countStoredFiles(), 1);
}

void test("SIGKILL before a push commits loses no answer", async () => {
  const fixture = await openRecoveryFixture(cleanup, server);
  await fixture.answerAllQuestions("Checked");

  await killAtWrite("change_log", fixture.device.engine.sync);

  await restartAndSync(fixture);
  await assertAnswersSavedOnce(fixture);
});

void test("SIGKILL between commit and response duplicates no answer", async () => {
  let send: AxiosAdapter = getAdapter("http");
  const fixture = await openRecoveryFixture(cleanup, server, {
    adapter: (config) => send(config),
  });
  await fixture.answerAllQuestions("Checked");

  send = async (config) => {
    send = getAdapter("http");
    assert.equal((await send(config)).status, 200);
    await server.kill();
    throw new Error("The connection was reset.");
  };
  await fixture.device.engine.sync();

  await restartAndSync(fixture);
  await assertAnswersSavedOnce(fixture);
});

void test("SIGKILL halfway through an upload loses no photo", async (context) => {
  const fixture = await openRecoveryFixture(cleanup, server);
  const photo = await fixture.takePhoto();

  context.mock
    .method(fixture.platform.transfer, "uploadFile")
    .mock.mockImplementationOnce(async (upload) => {
      await killDuringUpload(upload, photo.content);
      throw new Error("The connection was reset.");
    });
  await fixture.device.engine.sync();

  assert.equal(await fixture.countStoredFiles(), 0);
  await restartAndSync(fixture);
  await assertPhotoStoredOnce(fixture, photo);
});

void test("SIGKILL between storing a file and its key duplicates no photo", async (context) => {
  const fixture = await openRecoveryFixture(cleanup, server);
  const photo = await fixture.takePhoto();
  const { transfer } = fixture.platform;
  const uploadFile = transfer.uploadFile.bind(transfer);

  context.mock
    .method(transfer, "uploadFile")
    .mock.mockImplementationOnce(async (upload) => {
      await killAtWrite("evidence", () => assert.rejects(uploadFile(upload)));
      throw new Error("The connection was reset.");
    });
  await fixture.device.engine.sync();

  assert.equal(await fixture.countStoredFiles(), 1);
  await restartAndSync(fixture);
  await assertPhotoStoredOnce(fixture, photo);
});
