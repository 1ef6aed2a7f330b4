import { CONTRASTS, seasonOf, SUBTYPES, TYPICAL_CONTRAST_GAP } from "../domain/model/seasons";
import { keepAway } from "../domain/palette/extras";
import { makePalette } from "../domain/palette/makePalette";
import { pairingsFor } from "../domain/palette/pairings";
import { shadesOf } from "../domain/palette/shades";
import { printLine } from "./printLine";

for (const subtype of SUBTYPES) {
  for (const contrast of CONTRASTS) {
    const palette = makePalette(subtype, TYPICAL_CONTRAST_GAP[contrast]);
    printLine({
      season: seasonOf(subtype),
      subtype,
      contrast,
      colors: palette.colors.map(color => ({
        ...color,
        pairs: pairingsFor(palette, color.hex).map(pairing => pairing.color.name),
        shades: shadesOf(palette, color.hex),
      })),
      more: palette.more.map(color => ({ ...color, shades: shadesOf(palette, color.hex) })),
      keepAway: keepAway(palette),
    });
  }
}
