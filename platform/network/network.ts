import NetInfo from "@react-native-community/netinfo";
import type { Network } from "./types";

// On iOS NetInfo would otherwise ask Google every minute. This must come before any listener.
NetInfo.configure({ reachabilityShouldRun: () => false });

let offline = false;
const listeners = new Set<() => void>();

NetInfo.addEventListener(({ isConnected }) => {
  offline = isConnected === false;
  listeners.forEach(listener => listener());
});

export const network: Network = {
  isOffline: () => offline,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
