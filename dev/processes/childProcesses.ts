import {
  type ChildProcess,
  spawn,
  type SpawnOptions,
} from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

type ExpoOptions = Pick<SpawnOptions, "cwd" | "stdio"> & {
  /** Added to this process's environment. */
  env?: Record<string, string>;
};

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

function getCommandLine(child: ChildProcess): string {
  return child.spawnargs.join(" ");
}

export function spawnExpo(
  expoArguments: string[],
  options: ExpoOptions,
): ChildProcess {
  return spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...expoArguments],
    {
      stdio: "inherit",
      ...options,
      env: {
        ...process.env,
        // The CLI then needs no Expo account and sends nothing to Expo.
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        // Without a terminal, skip the debugger download and Bonjour.
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
        ...options.env,
      },
    },
  );
}

/** Resolves when `child` exits with code 0, and rejects otherwise. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  await once(child, "exit");
  if (child.exitCode !== 0) {
    throw new Error(
      `${getCommandLine(child)} exited with ${String(child.exitCode ?? child.signalCode)}.`,
    );
  }
}

/** Polls `url` until it returns 2xx. Stops `child` if that never happens. */
export async function waitForUrl(
  child: ChildProcess,
  url: string,
): Promise<void> {
  const timeout = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (isRunning(child) && !timeout.aborted) {
    const response = await fetch(url, { signal: timeout }).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  await stopProcess(child);
  throw new Error(`${getCommandLine(child)} did not serve ${url}.`);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, "exit");
}
