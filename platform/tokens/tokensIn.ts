import { PROVIDERS } from "../../domain/model/profile";
import type { Secrets, TokenStore } from "./types";

export function tokensIn(secrets: Secrets): TokenStore {
  return {
    read: () => secrets.get("session"),
    write: token => secrets.set("session", token),
    clear: () => secrets.remove("session"),
    readName: provider => secrets.get(provider),
    writeName: (provider, name) => secrets.set(provider, name),
    async clearAll() {
      await Promise.all(["session", ...PROVIDERS].map(key => secrets.remove(key)));
    },
  };
}
