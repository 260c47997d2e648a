import { v7 as createUuidV7 } from "uuid";

import type { Random } from "./Random";

/** Needs the global `crypto`, which `expoCorePlatform` installs on Hermes. */
export const secureRandom: Random = {
  getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  createId: () => createUuidV7(),
};
