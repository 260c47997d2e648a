import type { Journal } from "./Journal";
import type { ObservedServer } from "./ObservedServer";
import type { Random } from "./Random";
import type { SimulatedDevice } from "./SimulatedDevice";

/** The state of one seed's run. */
export interface Simulation {
  random: Random;
  journal: Journal;
  server: ObservedServer;
  devices: SimulatedDevice[];
  /** Delivers each copy of a push that the network has delayed. */
  delayedPushes: (() => Promise<unknown>)[];
  /** Errors from callbacks, which the app would otherwise catch. */
  errors: unknown[];
  /** Adds a line to the trace. */
  log: (message: string) => void;
}
