import type { SessionContext } from "./SessionContext";
import type { WorkspaceServices } from "./Workspace";

/**
 * Ties a workspace to the network, the app's lifecycle and the "Sync
 * automatically" preference. Returns the function that unties it.
 */
export const startSyncTriggers = (
  { core, preferences }: SessionContext,
  { sync, live, unsavedEdits }: WorkspaceServices,
): (() => void) => {
  const { network, lifecycle, errorLog } = core;

  const updateLiveConnection = () => {
    if (network.isOnline() && lifecycle.isForeground()) live.connect();
    else live.disconnect();
  };

  const subscriptions = [
    network.subscribe((isOnline) => {
      sync.setOnline(isOnline);
      updateLiveConnection();
    }),
    lifecycle.subscribe((isForeground) => {
      updateLiveConnection();
      if (isForeground) {
        sync.requestSync();
        return;
      }
      unsavedEdits.flushAll().catch((error: unknown) => {
        errorLog.logError(error, "session");
      });
    }),
    preferences.store.subscribe((current, previous) => {
      if (current.syncAutomatically !== previous.syncAutomatically) {
        sync.setAutomatic(current.syncAutomatically);
      }
    }),
  ];

  sync.setOnline(network.isOnline());
  sync.setAutomatic(preferences.store.getState().syncAutomatically);
  updateLiveConnection();
  // A new database is empty, so its first pull does not wait for the button.
  if (sync.getState().lastSyncAt === null) void sync.sync();
  else sync.requestSync();

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
};
