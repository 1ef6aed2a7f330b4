import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "../theme/useColors";
import { Glyph } from "./Glyph";
import { Hint } from "./Hint";
import { Tap } from "./Tap";
import { Txt } from "./Txt";

export interface FoldState {
  open: boolean;
  onToggle(): void;
}

interface Props extends FoldState {
  label: string;
  hint?: string;
  children: ReactNode;
}

export function Fold({ label, hint, open, onToggle, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <View>
      <Tap
        label={label}
        aria-expanded={open}
        onPress={onToggle}
        className="flex-row items-center border px-3"
        style={{ backgroundColor: colors.card, borderColor: colors.tray }}
      >
        <Txt kind="section" className="flex-1">
          {label}
        </Txt>
        <Glyph name={open ? "chevron-up" : "chevron-down"} />
      </Tap>
      {open && (
        <View className="gap-2 p-3">
          <Hint text={hint} />
          {children}
        </View>
      )}
    </View>
  );
}
