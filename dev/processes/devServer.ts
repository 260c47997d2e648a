import { type ChildProcess, spawn, spawnSync } from "node:child_process";
import path from "node:path";

import { waitForSuccess, waitForUrl } from "./childProcesses";
import { requirePostgres } from "./databases";
import { rootDirectory } from "./settings";

interface DevServerOptions {
  /** The interface to listen on. An empty string means all of them. */
  host: string;
  port: string;
  databaseUrl: string;
  /** Receives the executable, uploaded media and mail files. */
  dataDirectory: string;
  /** The port of the browser preview, for the CORS allow-list. */
  previewPort: string;
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

/** Compiles a main package of the server's module, such as `./dev`. */
export async function buildGoPackage(
  packagePath: string,
  executablePath: string,
): Promise<void> {
  if (spawnSync("go", ["version"]).error) {
    throw new Error("Go is not on PATH: install Go 1.26 or add it to PATH.");
  }
  await waitForSuccess(
    spawn("go", ["build", "-o", executablePath, packagePath], {
      cwd: path.join(rootDirectory, "server"),
      stdio: "inherit",
    }),
  );
}

/** Starts server/dev, which creates and migrates its database, and waits for it. */
export async function startDevServer({
  host,
  port,
  databaseUrl,
  dataDirectory,
  previewPort,
  env,
}: DevServerOptions): Promise<ChildProcess> {
  await requirePostgres(databaseUrl);

  // `go run` would not forward SIGTERM to the server.
  const executablePath = path.join(dataDirectory, "dev-server");
  await buildGoPackage("./dev", executablePath);

  const server = spawn(executablePath, {
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      ...env,
      DATABASE_URL: databaseUrl,
      LISTEN_ADDRESS: `${host}:${port}`,
      DATA_DIRECTORY: dataDirectory,
      ALLOWED_ORIGINS: `http://localhost:${previewPort},http://127.0.0.1:${previewPort}`,
    },
  });
  await waitForUrl(server, `http://127.0.0.1:${port}/readyz`);
  return server;
}
