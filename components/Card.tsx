import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "../theme/useColors";

export function Card({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View className="gap-2 rounded-card p-3" style={{ backgroundColor: colors.card }}>
      {children}
    </View>
  );
}
