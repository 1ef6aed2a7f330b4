import { hueTurn, toLch } from "../color/convert";
import type { Lch } from "../color/convert";
import { isWarm } from "../model/seasons";
import { allColors } from "./makePalette";
import type { Palette } from "./makePalette";

export type Way = "warmer" | "cooler" | "brighter" | "softer" | "lighter" | "deeper";

/** In CIELAB chroma and degrees. */
const NEUTRAL = 9;
const FAMILY = 40;

/** From -1 for blue to 1 for yellow. Black, white and gray count as cool. */
function warmthOf({ c, h }: Lch): number {
  return c < 4 ? -1 : Math.sin((h * Math.PI) / 180);
}

/** The one or two ways in which a color falls outside the user's colors of its own family. */
export function differences(palette: Palette, hex: string, nearestHex: string): Way[] {
  const color = toLch(hex);
  const nearest = toLch(nearestHex);
  const own = allColors(palette).map(other => toLch(other.hex));
  const isKin = ({ c, h }: Lch): boolean =>
    color.c < NEUTRAL || (c >= NEUTRAL && Math.abs(hueTurn(color.h, h)) < FAMILY);
  const family = [nearest, ...own.filter(isKin)];
  const span = (axis: "l" | "c"): number[] =>
    family.map(other => other[axis]).sort((a, b) => a - b);
  const [levels, chromas] = [span("l"), span("c")];
  const isWarmSeason = isWarm(palette.subtype);
  const tests: [Way, boolean][] = [
    ["cooler", isWarmSeason && warmthOf(color) < Math.min(0.3, warmthOf(nearest) + 0.3)],
    ["warmer", !isWarmSeason && warmthOf(color) > 0.6],
    ["brighter", color.c > chromas[chromas.length - 1] + 4],
    ["softer", color.c >= NEUTRAL && color.c < 0.7 * chromas[Math.floor(chromas.length / 2)]],
    ["lighter", color.l > levels[levels.length - 1] + 2],
    ["deeper", color.l < levels[0] - 2],
  ];
  const ways = tests.filter(([, applies]) => applies).map(([way]) => way);
  if (ways.length > 0) {
    return ways.slice(0, 2);
  }
  // Inside the family's bounds on each count, it is off for that mix of depth and strength.
  const [lighter, brighter] = [color.l - nearest.l, (color.c - nearest.c) / 2];
  return Math.abs(lighter) > Math.abs(brighter)
    ? [lighter > 0 ? "lighter" : "deeper"]
    : [brighter > 0 ? "brighter" : "softer"];
}
