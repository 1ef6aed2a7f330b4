import { oklchToHex, toOklch } from "../color/convert";
import { clamp, ramp } from "../numbers";
import type { Palette } from "./makePalette";

const SHADES = 5;
/** In OKLCH lightness. Wider steps would leave the season: a pale rust is a pastel. */
const STEP = 6.5;

/** Five shades from light to deep, the color among them, within the palette's own lightness. */
export function shadesOf(palette: Palette, hex: string): string[] {
  const levels = palette.colors.map(color => toOklch(color.hex).l);
  const { l, c, h } = toOklch(hex);
  const roomAbove = Math.max(0, Math.floor((Math.max(...levels) - l) / STEP));
  const roomBelow = Math.max(0, Math.floor((l - Math.min(...levels)) / STEP));
  const lighter = clamp(Math.max(2, SHADES - 1 - roomBelow), 0, Math.min(roomAbove, SHADES - 1));
  return Array.from({ length: SHADES }, (_, i) => {
    const level = l + (lighter - i) * STEP;
    // Dyes lose chroma as they pale toward white or sink toward black.
    const hold = (at: number): number => Math.min(ramp(at, 108, 75), ramp(at, 0, 50));
    const chroma = c * Math.min(1.15, hold(level) / Math.max(hold(l), 0.1));
    return i === lighter ? hex : oklchToHex({ l: level, c: chroma, h });
  });
}
