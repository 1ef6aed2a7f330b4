import type { DeviceLocale } from "./types";

export const locale: DeviceLocale = {
  country: () =>
    navigator.languages.map(tag => /-([A-Z]{2})\b/.exec(tag)?.[1]).find(Boolean) ?? null,
};
