import { Linking } from "react-native";
import type { Links } from "./types";

// No `canOpenURL`: on Android 11 and later it refuses links that open well.
export const links: Links = { open: async url => Linking.openURL(url) };
