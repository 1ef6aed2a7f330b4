import type { ReactElement } from "react";
import { useColors } from "../theme/useColors";
import { Glyph } from "./Glyph";
import type { GlyphName } from "./Glyph";
import { Row } from "./Row";
import { Tap } from "./Tap";

interface Props {
  label: string;
  hint?: string;
  icon: GlyphName;
  danger?: boolean;
  onPress(): unknown;
}

export function LinkRow({ label, hint, icon, danger, onPress }: Props): ReactElement {
  const colors = useColors();
  return (
    <Tap label={label} accessibilityHint={hint} onPress={onPress} className="justify-center">
      <Row
        title={label}
        hint={hint}
        color={danger ? colors.error : undefined}
        before={<Glyph name={icon} color={danger ? colors.error : colors.teal} />}
        after={<Glyph name="chevron-right" color={colors.quiet} />}
      />
    </Tap>
  );
}
