import { RuleError } from "@/domain/RuleError";

import {
  checkDeviceEqualsServer,
  checkPendingEditsDisplayed,
  checkRemovedDevice,
} from "./invariants/device";
import { AUDITOR_OPERATIONS, PLANNER_OPERATIONS } from "./operations";
import { type Operation, OperationContext } from "./operations/Operation";
import { NoCandidateError } from "./Random";
import type { SimulatedDevice } from "./SimulatedDevice";
import type { Simulation } from "./Simulation";

const MAX_OPERATION_ATTEMPTS = 4;
const CRASH_PERCENT = 8;
const INTERLEAVING_PERCENT = 12;
const MAX_STATEMENTS_BEFORE_CRASH = { operation: 15, sync: 50 };

/** Resolves to false if the device has no record for `operation`, or refuses it. */
export async function runOperation(
  simulation: Simulation,
  device: SimulatedDevice,
  operation: Operation,
): Promise<boolean> {
  simulation.log(`device ${device.index}: ${operation.name}`);
  try {
    await operation(new OperationContext(simulation, device));
  } catch (error) {
    if (error instanceof RuleError || error instanceof NoCandidateError) {
      simulation.log(`  skipped: ${error.message}`);
      return false;
    }
    if (!device.database.hasCrashed) throw error;
  }
  return true;
}

async function runRandomOperation(
  simulation: Simulation,
  device: SimulatedDevice,
): Promise<void> {
  const isPlanner = device.app.store.getRole() === "planner";
  const weights = isPlanner ? PLANNER_OPERATIONS : AUDITOR_OPERATIONS;
  for (let attempt = 0; attempt < MAX_OPERATION_ATTEMPTS; attempt++) {
    const operation = simulation.random.pickWeighted(weights);
    if (await runOperation(simulation, device, operation)) return;
  }
}

/** An edit or another device's sync, while a response is in flight. */
async function interleaveStep(simulation: Simulation): Promise<void> {
  const { random, devices, log } = simulation;
  const device = random.pickItem(devices);
  if (device.database.hasCrashed) return;
  log("  in flight {");
  await device.refresh();
  checkPendingEditsDisplayed(device);
  await runRandomOperation(simulation, device);
  if (!device.isSyncing) await syncDevice(simulation, device);
  log("  }");
}

export async function syncDevice(
  simulation: Simulation,
  device: SimulatedDevice,
  interleavingPercent = 0,
): Promise<void> {
  const { random, server, log } = simulation;
  const { app, network, database } = device;
  log(`device ${device.index}: sync`);
  let interleavedCount = 0;
  network.onResponseInFlight = async () => {
    if (random.nextBoolean(interleavingPercent)) {
      interleavedCount += 1;
      await interleaveStep(simulation);
    }
  };
  await server.publishTime();
  device.isSyncing = true;
  await app.engine.sync();
  await network.waitUntilIdle();
  device.isSyncing = false;
  database.remainingStatementCount = Infinity;
  if (database.hasCrashed) return;

  await device.refresh();
  checkPendingEditsDisplayed(device);
  const { lastError } = app.engine.getState();
  if (lastError === "not_a_member") {
    checkRemovedDevice(device);
  } else if (lastError === null && interleavedCount === 0) {
    await checkDeviceEqualsServer(device, server.records);
  } else if (lastError !== null && network.isReliable) {
    throw new Error(`A sync without faults has lastError=${lastError}.`);
  }
}

/** Runs an operation or a sync, which may crash at any SQL statement. */
export async function runDeviceStep(
  simulation: Simulation,
  device: SimulatedDevice,
  kind: "operation" | "sync",
): Promise<void> {
  const { random, log } = simulation;
  const { database } = device;
  if (random.nextBoolean(CRASH_PERCENT)) {
    const maxCount = MAX_STATEMENTS_BEFORE_CRASH[kind];
    database.remainingStatementCount = random.nextInteger(0, maxCount);
  }
  await (kind === "sync"
    ? syncDevice(simulation, device, INTERLEAVING_PERCENT)
    : runRandomOperation(simulation, device));
  database.remainingStatementCount = Infinity;
  if (database.hasCrashed) {
    log(`device ${device.index}: crash`);
    await device.app.close();
    await device.launch();
    checkPendingEditsDisplayed(device);
  }
}

export async function deliverDelayedPush(
  simulation: Simulation,
): Promise<void> {
  const deliver = simulation.delayedPushes.shift();
  if (!deliver) return;
  simulation.log("network: delayed push");
  await simulation.server.publishTime();
  await deliver();
}

export async function changeMembership(
  { server, log }: Simulation,
  device: SimulatedDevice,
  role: SimulatedDevice["role"],
): Promise<void> {
  if (device.role === "removed") return;
  log(`server: the user of device ${device.index} is now ${role}`);
  const path = `/team/members/${device.user.id}`;
  await server.publishTime();
  await (role === "removed"
    ? server.observer.send("DELETE", path)
    : server.observer.send("PATCH", path, { role }));
  device.role = role;
  await server.observeWrite();
}
