import { AppState } from "react-native";

import type { AppLifecycle } from "./AppLifecycle";

/** iOS's `inactive`, as under a system prompt, counts as the foreground. */
export const expoAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== "background",
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "inactive") listener(status === "active");
    });
    return () => subscription.remove();
  },
};
