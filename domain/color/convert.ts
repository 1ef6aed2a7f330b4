import {
  clampChroma,
  differenceCiede2000,
  formatHex,
  modeLab65,
  modeLch65,
  modeLrgb,
  modeRgb,
  useMode as registerMode,
} from "culori/fn";
import type { Color, Lab65 } from "culori/fn";

/** CIELAB under D65, the white of sRGB. */
export type Lab = Lab65;
export interface Lch {
  l: number;
  c: number;
  h: number;
}

export const toRgb = registerMode(modeRgb);
export const toLinearRgb = registerMode(modeLrgb);
const lab65 = registerMode(modeLab65);
const lch65 = registerMode(modeLch65);
const ciede2000 = differenceCiede2000();

/** Strings must be valid hex colors: `domain/model/fields` checks typed and stored ones. */
export function toLab(color: string | Color): Lab {
  return lab65(color) as Lab;
}

export function toLch(color: string | Color): Lch {
  const { l, c, h = 0 } = lch65(toLab(color));
  return { l, c, h };
}

/** `#RRGGBB`. A color outside sRGB gives up chroma and keeps its lightness and hue. */
export function toHex(color: Color): string {
  return formatHex(clampChroma(color, "lch65")).toUpperCase();
}

export function lchToHex({ l, c, h }: Lch): string {
  return toHex({ mode: "lch65", l, c, h });
}

/** CIEDE2000. Pass `Lab` values in a loop, since a string is parsed on each call. */
export function deltaE(a: string | Color, b: string | Color): number {
  return ciede2000(a, b);
}
