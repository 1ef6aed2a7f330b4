import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";
import type { Secrets } from "./types";

const serviceOf = (key: string): string => `app.coloranalysiswardrobe.${key}`;

export const secrets: Secrets = {
  async get(key) {
    const found = await getGenericPassword({ service: serviceOf(key) });
    return found ? found.password : null;
  },
  async set(key, value) {
    const accessible = ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword(key, value, { service: serviceOf(key), accessible }))) {
      throw new Error("The keychain refused the write");
    }
  },
  async remove(key) {
    await resetGenericPassword({ service: serviceOf(key) });
  },
};
