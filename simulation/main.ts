import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { parseArgs } from "node:util";

import type { SeedResult } from "./worker";

const USAGE = `Usage: npm run simulate -- [--seeds COUNT | --seed SEED] [--jobs COUNT]

  --seeds  Runs seeds 1 to COUNT (default 40).
  --seed   Runs one seed and prints its steps.
  --jobs   The number of processes, each with its own server (default 2).`;
const MAX_SUMMARY_LENGTH = 200;
const PROGRESS_INTERVAL = 50;

interface Options {
  seeds: number[];
  jobCount: number;
  isReplay: boolean;
}

function parsePositiveInteger(name: string, text: string): number {
  if (!/^[1-9]\d{0,5}$/.test(text)) {
    throw new Error(`--${name} is "${text}", expected 1 to 999999.`);
  }
  return Number(text);
}

function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      seeds: { type: "string", default: "40" },
      seed: { type: "string" },
      jobs: { type: "string", default: "2" },
    },
  });
  const length = parsePositiveInteger("seeds", values.seeds);
  const seeds =
    values.seed === undefined
      ? Array.from({ length }, (_, index) => index + 1)
      : [parsePositiveInteger("seed", values.seed)];
  const jobCount = parsePositiveInteger("jobs", values.jobs);
  return {
    seeds,
    jobCount: Math.min(jobCount, seeds.length),
    isReplay: values.seed !== undefined,
  };
}

function printResult({ seed, trace, failure }: SeedResult, isReplay: boolean) {
  if (isReplay) {
    console.log([...trace, failure ?? ""].join("\n"));
  } else if (failure !== null) {
    console.log(failure.split("\n")[0]?.slice(0, MAX_SUMMARY_LENGTH));
    console.log(`  Reproduce: npm run simulate -- --seed ${seed}`);
  }
}

async function runWorkers({ seeds, jobCount, isReplay }: Options) {
  let passedCount = 0;
  let completedCount = 0;
  const exits = Array.from({ length: jobCount }, (_, jobIndex) => {
    const jobSeeds = seeds.filter((_, index) => index % jobCount === jobIndex);
    const worker = fork(
      path.join(__dirname, "worker.ts"),
      jobSeeds.map(String),
    );
    worker.on("message", (result: SeedResult) => {
      if (result.failure === null) passedCount += 1;
      printResult(result, isReplay);
      completedCount += 1;
      if (completedCount % PROGRESS_INTERVAL === 0) {
        console.log(`${completedCount} of ${seeds.length} seeds run`);
      }
    });
    return once(worker, "close");
  });
  await Promise.all(exits);

  // A seed without a result, because its worker died, has failed.
  const failedCount = seeds.length - passedCount;
  console.log(`${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

try {
  void runWorkers(parseOptions());
} catch (error) {
  console.error(`${String(error)}\n\n${USAGE}`);
  process.exitCode = 2;
}
