import { rm } from "node:fs/promises";
import path from "node:path";

import {
  spawnExpo,
  stopProcess,
  waitForSuccess,
  waitForUrl,
} from "../../dev/processes/childProcesses";
import {
  dropDatabase,
  replaceDatabaseName,
} from "../../dev/processes/databases";
import { startDevServer } from "../../dev/processes/devServer";
import { findFreePort } from "../../dev/processes/ports";
import * as settings from "../../dev/processes/settings";

/** Starts the Go server on a new database and returns its URL. */
async function startApi(
  cleanup: AsyncDisposableStack,
  dataDirectory: string,
  previewPort: string,
): Promise<string> {
  const port = await findFreePort();
  const databaseUrl = replaceDatabaseName(
    settings.databaseUrl,
    `clausemark_e2e_${process.pid}`,
  );
  cleanup.defer(() => dropDatabase(databaseUrl));
  cleanup.adopt(
    await startDevServer({
      host: "127.0.0.1",
      port,
      databaseUrl,
      dataDirectory,
      previewPort,
    }),
    stopProcess,
  );
  return `http://127.0.0.1:${port}`;
}

/** Exports the dev project for the browser, serves it and returns its URL. */
async function startPreview(
  cleanup: AsyncDisposableStack,
  outputDirectory: string,
  port: string,
): Promise<string> {
  await waitForSuccess(
    spawnExpo(
      [
        "export",
        "--platform",
        "web",
        "--no-minify",
        "--output-dir",
        outputDirectory,
      ],
      {
        cwd: path.join(settings.rootDirectory, "dev"),
        stdio: ["ignore", "ignore", "inherit"],
      },
    ),
  );

  const url = `http://localhost:${port}`;
  const server = cleanup.adopt(
    spawnExpo(["serve", outputDirectory, "--port", port], { stdio: "ignore" }),
    stopProcess,
  );
  await waitForUrl(server, url);
  return url;
}

/** Workers read the two URLs from the environment. Returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  const cleanup = new AsyncDisposableStack();
  const tearDown = () => cleanup.disposeAsync();

  if (process.env.REUSE_DEV_SERVERS) {
    process.env.E2E_API_URL = `http://localhost:${settings.apiPort}`;
    process.env.E2E_PREVIEW_URL = `http://localhost:${settings.metroPort}`;
    return tearDown;
  }

  // Expo exports only into a directory of the project.
  const runDirectory = path.join(
    settings.rootDirectory,
    `dev/.expo/e2e-${process.pid}`,
  );
  cleanup.defer(() => rm(runDirectory, { recursive: true, force: true }));
  try {
    const previewPort = await findFreePort();
    process.env.E2E_API_URL = await startApi(
      cleanup,
      runDirectory,
      previewPort,
    );
    process.env.E2E_PREVIEW_URL = await startPreview(
      cleanup,
      path.join(runDirectory, "preview"),
      previewPort,
    );
  } catch (error) {
    await tearDown();
    throw error;
  }
  return tearDown;
}
