import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { INK, WARNING } from "../theme/tokens";
import { useColors } from "../theme/useColors";
import { Glyph } from "./Glyph";
import type { GlyphName } from "./Glyph";
import { Txt } from "./Txt";

interface Props {
  title?: string;
  text?: string;
  warning?: boolean;
  icon?: GlyphName;
  children?: ReactNode;
}

export function Notice({ title, text, warning, icon, children }: Props): ReactElement {
  const colors = useColors();
  const ink = warning ? INK : colors.text;
  return (
    <View
      role="status"
      className="gap-2 rounded-card p-3"
      style={{ backgroundColor: warning ? WARNING : colors.wash }}
    >
      <View className="flex-row gap-2">
        <Glyph
          name={icon ?? (warning ? "alert-outline" : "information-outline")}
          size={20}
          color={ink}
        />
        <View className="flex-1">
          {title ? (
            <Txt kind="label" color={ink}>
              {title}
            </Txt>
          ) : null}
          {text ? (
            <Txt kind="small" color={ink}>
              {text}
            </Txt>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}
