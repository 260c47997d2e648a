import type { ChildProcess } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { Client } from "pg";

import { stopProcess } from "../../dev/processes/childProcesses";
import {
  dropDatabase,
  replaceDatabaseName,
} from "../../dev/processes/databases";
import { startDevServer } from "../../dev/processes/devServer";
import { findFreePort } from "../../dev/processes/ports";
import * as settings from "../../dev/processes/settings";

/** The Go server, with a database and a data directory of its own. */
export interface TestServer {
  apiUrl: string;
  databaseUrl: string;
  dataDirectory: string;
  /** Sends SIGKILL and waits for the process to exit. */
  kill(): Promise<void>;
  /** Starts the killed server again on the same port. */
  restart(): Promise<void>;
}

/** `cleanup` stops the server and deletes its data. */
export async function startTestServer(
  cleanup: AsyncDisposableStack,
  env: Record<string, string> = {},
): Promise<TestServer> {
  const name = `clausemark_simulation_${randomBytes(4).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(settings.databaseUrl, name);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), name));
  cleanup.defer(() => rm(dataDirectory, { recursive: true }));
  cleanup.defer(() => dropDatabase(databaseUrl));

  const port = await findFreePort();
  const startProcess = (): Promise<ChildProcess> =>
    startDevServer({
      host: "127.0.0.1",
      port,
      databaseUrl,
      dataDirectory,
      previewPort: settings.metroPort,
      // Uploads spool to TMPDIR, and a kill leaves their files there.
      env: { TMPDIR: dataDirectory, ...env },
    });
  let child = await startProcess();
  cleanup.defer(() => stopProcess(child));

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    databaseUrl,
    dataDirectory,
    async kill() {
      child.kill("SIGKILL");
      await once(child, "exit");
    },
    async restart() {
      child = await startProcess();
    },
  };
}

export async function connectToDatabase(
  cleanup: AsyncDisposableStack,
  { databaseUrl }: TestServer,
): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  cleanup.defer(() => client.end());
  return client;
}
