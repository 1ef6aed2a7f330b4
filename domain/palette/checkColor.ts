import { deltaE, toLab, toOklch } from "../color/convert";
import type { Lab } from "../color/convert";
import { message } from "../message";
import type { Message } from "../message";
import type { NamedColor } from "../model/paletteColor";
import { lerp, minBy, sortBy } from "../numbers";
import { differences } from "./differences";
import { keepAway } from "./extras";
import { allColors } from "./makePalette";
import type { Palette } from "./makePalette";
import { isNeutral } from "./pairings";
import { shadesOf } from "./shades";

export type Verdict = "great" | "good" | "away";

export interface ColorCheck {
  verdict: Verdict;
  reason: Message;
  nearest: NamedColor;
}

/** In CIEDE2000 from the season's range. Below 4, two fabrics pass for one dye lot. */
const GREAT = 4;
const GOOD = 7.5;

/** Three points on the way between two colors, turning through the hues rather than through gray. */
function between(a: Lab, b: Lab): Lab[] {
  return [0.25, 0.5, 0.75].map(share => {
    const mix = (from: number, to: number): number => lerp(from, to, share);
    const chroma = mix(Math.hypot(a.a, a.b), Math.hypot(b.a, b.b));
    const scale = Math.min(1.15, chroma / (Math.hypot(mix(a.a, b.a), mix(a.b, b.b)) || 1));
    return { mode: "lab65", l: mix(a.l, b.l), a: mix(a.a, b.a) * scale, b: mix(a.b, b.b) * scale };
  });
}

/** The season's whole range: every color, its shades, and the way to its closest neighbors. */
function rangeOf(palette: Palette): Lab[] {
  const colors = allColors(palette).map(({ hex }) => ({ hex, lab: toLab(hex) }));
  const neighbors = (pool: Lab[]): Lab[] =>
    pool.flatMap(lab =>
      sortBy(pool, other => deltaE(lab, other))
        .slice(1, 3)
        .flatMap(other => between(lab, other)),
    );
  const labs = colors.map(({ lab }) => lab);
  return [
    ...colors.flatMap(({ hex }) => shadesOf(palette, hex).map(toLab)),
    ...neighbors(labs),
    ...neighbors(labs.slice(0, palette.colors.length)),
  ];
}

/** Builds the range once, for checking many colors against one palette. */
export function colorChecker(palette: Palette): (hex: string) => ColorCheck {
  const range = rangeOf(palette);
  const hard = keepAway(palette).map(({ avoid }) => toLab(avoid.hex));
  return hex => {
    const color = toLab(hex);
    // CIEDE2000 discounts lightness by 1.75 at most, so most of the range need not be measured.
    const near = range.filter(({ l }) => Math.abs(l - color.l) <= GOOD * 1.75);
    const gap = Math.min(...near.map(lab => deltaE(color, lab)));
    const isHard = hard.some(lab => deltaE(color, lab) < gap * 0.75);
    const verdict = isHard || gap > GOOD ? "away" : gap > GREAT ? "good" : "great";
    // Someone holding a colorful garment wants a color in its place, not the nearest gray.
    const wantsColor = gap > GOOD && toOklch(hex).c > 11;
    const nearest = minBy(
      allColors(palette),
      own => deltaE(color, own.hex) + (wantsColor && isNeutral(palette, own.hex) ? 5 : 0),
    );
    const [first, second] = differences(palette, hex, nearest.hex).map(way =>
      message(`palette.check.way.${way}`),
    );
    const how = second ? message("palette.check.both", { first, second }) : first;
    return { verdict, reason: message(`palette.check.reason.${verdict}`, { how }), nearest };
  };
}
