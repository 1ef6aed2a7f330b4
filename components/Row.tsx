import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Hint } from "./Hint";
import { Txt } from "./Txt";

interface Props {
  title: string;
  hint?: string;
  color?: string;
  before?: ReactNode;
  after?: ReactNode;
}

/** A title over its hint, between two slots. */
export function Row({ title, hint, color, before, after }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-2">
      {before}
      <View className="flex-1">
        <Txt color={color}>{title}</Txt>
        <Hint text={hint} />
      </View>
      {after}
    </View>
  );
}
