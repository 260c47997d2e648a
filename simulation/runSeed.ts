import { randomBytes } from "node:crypto";

import { retryUpload, listPendingMedia } from "@/database/repositories/media";

import { signInHeadlessUser } from "../dev/headless/headlessDevice";
import { createCompany, signInMember } from "../dev/seed/companies";
import { checkSettledState } from "./invariants/settled";
import { Journal } from "./Journal";
import {
  type Backend,
  ObservedServer,
  setServerTime,
  START_TIME_MS,
} from "./ObservedServer";
import { createCatalog, planAudit } from "./operations/planning";
import { Random } from "./Random";
import { SimulatedDevice } from "./SimulatedDevice";
import type { Simulation } from "./Simulation";
import {
  changeMembership,
  deliverDelayedPush,
  runDeviceStep,
  runOperation,
  syncDevice,
} from "./steps";
import { buildMemberDraft } from "./support/testData";

const STEP_COUNTS = [30, 40, 60, 120];
const STEP_WEIGHTS = [
  ["operation", 66],
  ["sync", 29],
  ["delayedPush", 3],
  ["roleChange", 2],
] as const;
/** Most pauses are below the 5 s tolerance of invariant 5, and some above. */
const MAX_PAUSES_MS = [5, 2000, 20_000];
const INCIDENT_WEIGHTS = [
  ["none", 6],
  ["restore", 3],
  ["removal", 1],
] as const;
const DEVICE_ROLES = ["planner", "auditor", "auditor"] as const;

async function createSimulation(
  backend: Backend,
  seed: number,
  log: Simulation["log"],
): Promise<Simulation> {
  const { apiUrl } = backend;
  await setServerTime(backend, START_TIME_MS);
  const observerDraft = buildMemberDraft("planner");
  const memberDrafts = DEVICE_ROLES.map(buildMemberDraft);
  const company = await createCompany(apiUrl, {
    name: `Seed ${seed}`,
    code: randomBytes(6).toString("hex"),
    members: [observerDraft, ...memberDrafts],
  });
  const observer = await signInMember(apiUrl, company.id, observerDraft);
  const records = await observer.pull();
  const journal = new Journal();
  const simulation: Simulation = {
    random: new Random(seed),
    journal,
    server: new ObservedServer(backend, company.id, observer, records, journal),
    devices: [],
    delayedPushes: [],
    errors: [],
    log,
  };
  for (const [index, draft] of memberDrafts.entries()) {
    const user = await signInHeadlessUser(apiUrl, draft);
    const device = new SimulatedDevice(simulation, index, user, draft.role);
    await device.launch();
    simulation.devices.push(device);
  }
  return simulation;
}

function throwReportedError({ errors }: Simulation): void {
  if (errors.length > 0) throw errors[0];
}

/** Syncs each device once over a reliable network. */
async function syncAllDevices(simulation: Simulation): Promise<void> {
  for (const device of simulation.devices) {
    device.network.isReliable = true;
    await syncDevice(simulation, device).finally(() =>
      throwReportedError(simulation),
    );
  }
}

async function runRandomSteps(
  simulation: Simulation,
  stepCount: number,
): Promise<void> {
  const { random, server, devices } = simulation;
  devices.forEach(({ network }) => (network.isReliable = false));
  for (let index = 0; index < stepCount; index++) {
    server.timeMs += random.nextInteger(0, random.pickItem(MAX_PAUSES_MS));
    const kind = random.pickWeighted(STEP_WEIGHTS);
    if (kind === "delayedPush") {
      await deliverDelayedPush(simulation);
    } else if (kind === "roleChange") {
      const device = random.pickItem(devices.slice(1));
      const role = device.role === "planner" ? "auditor" : "planner";
      await changeMembership(simulation, device, role);
    } else {
      await runDeviceStep(simulation, random.pickItem(devices), kind);
    }
    throwReportedError(simulation);
  }
}

async function runScenario(simulation: Simulation): Promise<void> {
  const { random, server, devices, log } = simulation;
  for (const planner of devices.slice(0, 1)) {
    // The first sync measures the clock offset, as it does after a sign-in.
    await syncDevice(simulation, planner);
    await runOperation(simulation, planner, createCatalog);
    await runOperation(simulation, planner, planAudit);
  }
  await syncAllDevices(simulation);

  const incident = random.pickWeighted(INCIDENT_WEIGHTS);
  const stepCount = random.pickItem(STEP_COUNTS);
  const backupIndex = random.nextInteger(0, stepCount);
  const incidentIndex = random.nextInteger(backupIndex, stepCount);
  await runRandomSteps(simulation, backupIndex);
  const restore = incident === "restore" && (await server.createBackup());
  if (restore) log("server: backup");
  await runRandomSteps(simulation, incidentIndex - backupIndex);
  if (restore) {
    log("server: restore");
    await restore();
  } else if (incident === "removal") {
    await changeMembership(
      simulation,
      random.pickItem(devices.slice(1)),
      "removed",
    );
  }
  await runRandomSteps(simulation, stepCount - incidentIndex);

  // A file that has used up its attempts waits for Retry.
  for (const { app } of devices) {
    for (const { evidenceId } of await listPendingMedia(app.store)) {
      await retryUpload(app.store, evidenceId);
    }
  }
  // The first round sends everything, and the second receives it.
  await syncAllDevices(simulation);
  await syncAllDevices(simulation);
  await checkSettledState(simulation);
}

/** Rejects at the first violation. `log` receives the trace of the steps. */
export async function runSeed(
  backend: Backend,
  seed: number,
  log: Simulation["log"],
): Promise<void> {
  const simulation = await createSimulation(backend, seed, log);
  try {
    await runScenario(simulation);
  } finally {
    await Promise.all(simulation.devices.map((device) => device.close()));
  }
}
