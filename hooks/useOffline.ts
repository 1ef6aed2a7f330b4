import { useSyncExternalStore } from "react";
import { useServices } from "./useServices";

export function useOffline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOffline);
}
