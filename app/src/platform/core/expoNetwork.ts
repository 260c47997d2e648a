import NetInfo from "@react-native-community/netinfo";
import { getAdapter } from "axios";
import { createStore } from "zustand/vanilla";

import type { Network } from "./Network";

export const createExpoNetwork = (): Network => {
  // The default probe contacts a third party, and its result is wrong for a
  // server on a site's own network.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const onlineState = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => {
    onlineState.setState(isConnected !== false);
  });

  return {
    isOnline: onlineState.getState,
    subscribe: (listener) =>
      onlineState.subscribe((isOnline) => listener(isOnline)),
    httpAdapter: getAdapter("xhr"),
    openSocket: (url) => new WebSocket(url),
  };
};
