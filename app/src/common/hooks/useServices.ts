import { createContext, use, useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import type { CorePlatform } from "@/platform/core/CorePlatform";
import type { DocumentPlatform } from "@/platform/documents/DocumentPlatform";
import type { Preferences } from "@/session/preferences";
import type { SessionManager, SessionState } from "@/session/SessionManager";

/** What exists whether or not a user is signed in. */
export interface Services {
  session: SessionManager;
  core: CorePlatform;
  documents: DocumentPlatform;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires ServicesContext.");
  return services;
}

export function useSessionState(): SessionState {
  return useStore(useServices().session.store);
}

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): Preferences[Name] {
  const { store } = useServices().session.preferences;
  return useStore(store, (preferences) => preferences[name]);
}

export function useIsOnline(): boolean {
  const { network } = useServices().core;
  const subscribe = useCallback(
    (listener: () => void) => network.subscribe(listener),
    [network],
  );
  return useSyncExternalStore(subscribe, () => network.isOnline());
}
