import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { saveNow, tidyAtLaunch } from "../redux/data/lifecycle";
import { openVault, setAside } from "../redux/storage/vault";
import type { ReadProblem } from "../redux/storage/vault";
import { createAppStore } from "../redux/store";
import type { AppStore } from "../redux/store";
import { useServices } from "./useServices";

const SLOW_MS = 6000;

export type LaunchProblem = ReadProblem | "slow";

interface Launch {
  store?: AppStore;
  problem?: LaunchProblem;
  retry(): void;
  startOver(): Promise<void>;
}

/** There is no store, and so no write, until the saved data has been read. */
export function useLaunch(): Launch {
  const services = useServices();
  const [attempt, setAttempt] = useState(0);
  const [status, setStatus] = useState<Pick<Launch, "store" | "problem">>({});

  useEffect(() => {
    let isCurrent = true;
    // A slow read goes on, and opens the app if it finishes first.
    const timer = setTimeout(() => setStatus({ problem: "slow" }), SLOW_MS);
    void openVault(services.storage).then(async vault => {
      clearTimeout(timer);
      if (isCurrent && "problem" in vault) {
        setStatus(vault);
      } else if (isCurrent && "data" in vault) {
        const store = await createAppStore(services, vault);
        void store.dispatch(tidyAtLaunch());
        setStatus({ store });
      }
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [services, attempt]);

  const { store } = status;
  useEffect(() => {
    const watch = AppState.addEventListener(
      "change",
      state => state !== "active" && store?.dispatch(saveNow()),
    );
    return () => watch.remove();
  }, [store]);

  const retry = (): void => {
    setStatus({});
    setAttempt(attempt + 1);
  };
  return {
    ...status,
    retry,
    // If this fails too, the next read says so.
    startOver: () => setAside(services.storage).then(retry, retry),
  };
}
