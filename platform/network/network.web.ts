import type { Network } from "./types";

const EVENTS = ["online", "offline"];

export const network: Network = {
  isOffline: () => !navigator.onLine,
  subscribe(listener) {
    EVENTS.forEach(event => window.addEventListener(event, listener));
    return () => EVENTS.forEach(event => window.removeEventListener(event, listener));
  },
};
