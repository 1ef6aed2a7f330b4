import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "../theme/useColors";

/** A patch of the tray's neutral gray, on which a color looks like itself. */
export function Well({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View className="gap-2 rounded-card p-3" style={{ backgroundColor: colors.tray }}>
      {children}
    </View>
  );
}
