// `npm run dev`: the Go server with demo data, and Expo's development server.
import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { DEMO_PASSWORD, demoUsers } from "./demo/accounts";
import { loadDemoData } from "./demo/loadDemoData";
import { spawnExpo, stopProcess } from "./processes/childProcesses";
import { getDatabaseName } from "./processes/databases";
import { startDevServer } from "./processes/devServer";
import { requireFreePort } from "./processes/ports";
import {
  apiPort,
  databaseUrl,
  metroPort,
  rootDirectory,
} from "./processes/settings";

const apiUrl = `http://localhost:${apiPort}`;
const children: ChildProcess[] = [];

function printAddresses(): void {
  console.log(`
  API              ${apiUrl}
  Browser preview  http://localhost:${metroPort}
  Planner          ${demoUsers.leadAuditor.email}
  Auditor          ${demoUsers.qualityAuditor.email}
  Password         ${DEMO_PASSWORD}
`);
}

async function runServers(): Promise<void> {
  await requireFreePort(apiPort, "API_PORT");
  await requireFreePort(metroPort, "METRO_PORT");

  const server = await startDevServer({
    host: "",
    port: apiPort,
    previewPort: metroPort,
    databaseUrl,
    dataDirectory: path.join(
      rootDirectory,
      ".data",
      getDatabaseName(databaseUrl),
    ),
  });
  children.push(server);
  await loadDemoData(apiUrl);
  printAddresses();

  const expo = spawnExpo(
    [
      "start",
      "--dev-client",
      "--scheme",
      "exp+clausemark",
      "--port",
      metroPort,
    ],
    { cwd: __dirname, env: { EXPO_PUBLIC_API_PORT: apiPort } },
  );
  children.push(expo);

  await Promise.race(children.map((child) => once(child, "exit")));
  process.exitCode = server.exitCode ?? expo.exitCode ?? 0;
}

async function stopServers(): Promise<void> {
  await Promise.all(children.map(stopProcess));
  process.exit();
}

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => void stopServers());
}

void runServers()
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  })
  .then(stopServers);
