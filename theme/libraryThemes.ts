import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import type { Theme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import type { MD3Theme } from "react-native-paper";
import { DARK } from "./tokens";
import type { Colors } from "./tokens";

export function paperTheme(colors: Colors): MD3Theme {
  const base = colors === DARK ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: 8,
    colors: {
      ...base.colors,
      primary: colors.teal,
      onPrimary: colors.onAction,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.quiet,
      outline: colors.olive,
      error: colors.error,
    },
  };
}

export function navigationTheme(colors: Colors): Theme {
  const base = colors === DARK ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.teal,
      background: colors.page,
      card: colors.page,
      text: colors.text,
    },
  };
}
