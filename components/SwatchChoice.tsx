import type { ReactElement } from "react";
import { View } from "react-native";
import { toLab } from "../domain/color/convert";
import type { NamedColor } from "../domain/model/paletteColor";
import { INK, WHITE } from "../theme/tokens";
import { ColorDot } from "./ColorDot";
import { Glyph } from "./Glyph";
import { Tap } from "./Tap";

interface Props {
  label: string;
  colors: readonly NamedColor[];
  /** The chosen color's hex. */
  value: string | null;
  /** One unbroken strip, for a few colors that form a scale. */
  strip?: boolean;
  onChange(color: NamedColor): void;
}

export function SwatchChoice({ label, colors, value, strip, onChange }: Props): ReactElement {
  const isAmbiguous = ({ name }: NamedColor): boolean =>
    colors.filter(other => other.name === name).length > 1;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row ${strip ? "overflow-hidden rounded-tile" : "flex-wrap gap-1.5"}`}
    >
      {colors.map(color => (
        <Tap
          key={color.hex}
          role="radio"
          label={isAmbiguous(color) ? `${color.name}, ${color.hex}` : color.name}
          aria-checked={color.hex === value}
          onPress={() => onChange(color)}
          className={`items-center justify-center ${strip ? "h-14 flex-1" : ""}`}
        >
          <ColorDot hex={color.hex} className={`absolute inset-0 ${strip ? "" : "rounded-tile"}`} />
          {color.hex === value && (
            <Glyph name="check" color={toLab(color.hex).l > 56 ? INK : WHITE} />
          )}
        </Tap>
      ))}
    </View>
  );
}
