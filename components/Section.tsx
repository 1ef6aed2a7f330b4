import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "../theme/useColors";
import { Hint } from "./Hint";
import { Txt } from "./Txt";

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <View className="gap-1.5">
      <Txt kind="section" role="heading" color={colors.teal}>
        {title}
      </Txt>
      {children}
      <Hint text={hint} />
    </View>
  );
}
