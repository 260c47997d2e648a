// Runs the seeds in its arguments against a server of its own, and sends each
// result to the parent process.
import { runSeed } from "./runSeed";
import { connectToDatabase, startTestServer } from "./support/TestServer";

export interface SeedResult {
  seed: number;
  trace: string[];
  /** Null if the seed passed. */
  failure: string | null;
}

async function runSeeds(seeds: number[]): Promise<void> {
  const interruption = new AbortController();
  process.on("SIGINT", () => interruption.abort());
  await using cleanup = new AsyncDisposableStack();
  const server = await startTestServer(cleanup, {
    MANUAL_CLOCK: "true",
    // PostgreSQL does not crash here, so commits need not wait for the disk.
    PGOPTIONS: "-c synchronous_commit=off",
  });
  const database = await connectToDatabase(cleanup, server);

  for (const seed of seeds) {
    const trace: string[] = [];
    const failure = await runSeed(
      { apiUrl: server.apiUrl, database },
      seed,
      (line) => trace.push(line),
    ).then(
      () => null,
      (error: unknown) => String(error instanceof Error ? error.stack : error),
    );
    if (interruption.signal.aborted) return;
    process.send?.({ seed, trace, failure } satisfies SeedResult);
  }
}

void runSeeds(process.argv.slice(2).map(Number));
