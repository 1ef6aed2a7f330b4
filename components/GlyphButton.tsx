import type { ReactElement } from "react";
import { Glyph } from "./Glyph";
import type { GlyphName } from "./Glyph";
import { Tap } from "./Tap";
import type { TapProps } from "./Tap";

interface Props extends TapProps {
  icon: GlyphName;
  color?: string;
}

export function GlyphButton({ icon, color, ...tap }: Props): ReactElement {
  return (
    <Tap {...tap} className="items-center justify-center rounded-full">
      <Glyph name={icon} size={24} color={color} />
    </Tap>
  );
}
