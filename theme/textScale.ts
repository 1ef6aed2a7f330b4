import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";

/** What the app must multiply font sizes by itself, beyond what the system does. */
export const TextZoom = createContext(1);

/** How much larger than usual text comes out, for layouts that must make room. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * useContext(TextZoom);
}
