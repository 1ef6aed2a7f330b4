import type { ReactElement } from "react";
import { useColors } from "../theme/useColors";
import { Glyph } from "./Glyph";
import type { GlyphName } from "./Glyph";
import { Tap } from "./Tap";
import type { TapProps } from "./Tap";
import { Txt } from "./Txt";

interface Props extends Pick<TapProps, "label" | "onPress" | "disabled" | "className"> {
  kind?: "filled" | "outlined" | "plain";
  danger?: boolean;
  icon?: GlyphName;
}

export function PillButton({
  kind = "filled",
  danger,
  icon,
  className = "",
  ...tap
}: Props): ReactElement {
  const colors = useColors();
  const accent = danger ? colors.error : colors.teal;
  const ink = kind === "filled" ? colors.onAction : accent;
  const looks = {
    filled: { backgroundColor: accent },
    outlined: { borderColor: accent, borderWidth: 1.5 },
    plain: {},
  };
  return (
    <Tap
      {...tap}
      className={`flex-row items-center justify-center gap-2 rounded-[24px] px-4 py-2.5 ${className}`}
      style={looks[kind]}
    >
      {icon && <Glyph name={icon} size={20} color={ink} />}
      <Txt kind="strong" color={ink} className="shrink text-center">
        {tap.label}
      </Txt>
    </Tap>
  );
}
