import { useColorScheme } from "react-native";
import { DARK, LIGHT } from "./tokens";
import type { Colors } from "./tokens";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? DARK : LIGHT;
}
