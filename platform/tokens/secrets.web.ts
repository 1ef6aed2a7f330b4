import type { Secrets } from "./types";

/** A browser has no keychain, so a secret lasts only as long as its tab. */
export const secrets: Secrets = {
  get: async key => sessionStorage.getItem(key),
  set: async (key, value) => sessionStorage.setItem(key, value),
  remove: async key => sessionStorage.removeItem(key),
};
