import { getCountry } from "react-native-localize";
import type { DeviceLocale } from "./types";

export const locale: DeviceLocale = { country: () => getCountry() || null };
