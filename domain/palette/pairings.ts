import { deltaE, hueTurn, toLab, toOklch } from "../color/convert";
import type { Group, Swatch } from "../model/paletteColor";
import { clamp, minBy } from "../numbers";
import type { Palette } from "./makePalette";

export type PairingKind = "base" | "neighbor" | "opposite" | "color" | "accent";

export interface Pairing {
  kind: PairingKind;
  color: Swatch;
}

/** Below this OKLCH chroma a color is worn as a neutral. */
const NEUTRAL_CHROMA = 4.5;
const TOO_ALIKE = 6;

export function isNeutral(palette: Palette, hex: string): boolean {
  const group = palette.colors.find(color => color.hex === hex)?.group;
  return group ? group === "neutral" : toOklch(hex).c < NEUTRAL_CHROMA;
}

/** Three palette colors to wear with this one, as far from it in lightness as the user's hair and skin are. */
export function pairingsFor(palette: Palette, hex: string): Pairing[] {
  const own = { lab: toLab(hex), hue: toOklch(hex).h };
  const wantedStep = clamp(palette.contrastGap, 10, 60);
  const pairings: Pairing[] = [];
  const add = (kind: PairingKind, groups: Group[], wantedTurn?: number): void => {
    const free = palette.colors.filter(
      color => groups.includes(color.group) && !pairings.some(pair => pair.color === color),
    );
    const color = minBy(free, candidate => {
      const lab = toLab(candidate.hex);
      const turn = Math.abs(hueTurn(own.hue, toOklch(candidate.hex).h));
      return (
        Math.abs(Math.abs(lab.l - own.lab.l) - wantedStep) +
        (wantedTurn === undefined ? 0 : Math.abs(turn - wantedTurn) * 0.6) +
        (deltaE(lab, own.lab) < TOO_ALIKE ? 1000 : 0)
      );
    });
    pairings.push({ kind, color });
  };
  add("base", ["neutral"]);
  if (isNeutral(palette, hex)) {
    add("color", ["primary"]);
    add("accent", ["accent"]);
  } else {
    add("neighbor", ["primary", "accent"], 20);
    add("opposite", ["primary", "accent"], 170);
  }
  return pairings;
}
