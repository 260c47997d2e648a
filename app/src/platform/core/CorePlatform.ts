import type { AppLifecycle } from "./AppLifecycle";
import type { CrashReporter } from "./CrashReporter";
import type { DatabaseFiles } from "./DatabaseFiles";
import type { DeviceInfo } from "./DeviceInfo";
import type { ErrorLog } from "./ErrorLog";
import type { Haptics } from "./Haptics";
import type { KeyValueStore } from "./KeyValueStore";
import type { Network } from "./Network";
import type { Random } from "./Random";
import type { SystemAppearance } from "./SystemAppearance";

/** The device capabilities that sessions, storage and sync depend on. */
export interface CorePlatform {
  databases: DatabaseFiles;
  /** Tokens, password verifiers and encryption keys. */
  secureStore: KeyValueStore;
  /** Unencrypted: preferences and flags only. */
  preferenceStore: KeyValueStore;
  random: Random;
  network: Network;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  crashReporter: CrashReporter;
  errorLog: ErrorLog;
  device: DeviceInfo;
  appearance: SystemAppearance;
}
