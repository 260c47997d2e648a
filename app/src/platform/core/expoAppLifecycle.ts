import { AppState } from "react-native";

import type { AppLifecycle } from "./AppLifecycle";

export const expoAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== "background",
  subscribe(listener) {
    // iOS can end the app from the app switcher, where it is only `inactive`.
    const subscription = AppState.addEventListener("change", (status) => {
      listener(status === "active");
    });
    return () => subscription.remove();
  },
};
