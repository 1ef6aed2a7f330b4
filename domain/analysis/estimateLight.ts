import { band, isClipped, luminance, meanOf } from "../color/linear";
import type { Linear } from "../color/linear";
import { ramp } from "../numbers";
import { tintOf } from "./samples";
import type { Tint } from "./samples";

/**
 * No one thing in a selfie is sure to be white, so every possible light is weighed by how well it
 * explains the wall, the clothes and the eye whites together. A wall counts fully when the clothes
 * or the eyes agree with it, and hardly at all when they do not. Spreads are in `tintGap` units.
 */
const BALANCED_CAMERA = { share: 0.6, spread: 0.08 };
const CAST_SPREAD = 0.3;
/** Sun, shade and filament lamps lie on one line, on which green rises a little with warmth. */
const DAYLIGHT = { share: 0.85, slope: 0.12, offLineSpread: 0.12 };
/** A white wall shows the light closely. White cloth picks up color from the skin beside it. */
const WALL_SPREAD = 0.025;
const CLOTH_SPREAD = 0.07;
/** Whites differ more toward green and pink than a lamp does, so that gap counts for less. */
const PAINT_GREEN = 0.4;
const DYE_SPREAD = 0.45;
/** Eye whites are a little pink, and narrowed eyes take on the color of the lids. */
const EYE_WHITE = { warmth: 0.26, green: -0.08, spread: 0.13, narrowed: 0.2, narrowedSpread: 0.35 };
const STEP = 0.035;
/** Fewer samples than this are no evidence. */
const ENOUGH = 12;

export interface LightEstimate {
  /** The color that white has under this light. */
  white: Linear;
  /** How far the light is from neutral, and how loosely the evidence pins it down. */
  strength: number;
  spread: number;
}

type Likelihood = (warmth: number, green: number) => number;

function bell(warmth: number, green: number, spread: number): number {
  return Math.exp(-(warmth * warmth + 4 * green * green) / (2 * spread * spread)) / spread ** 2;
}

function surface(samples: readonly Linear[], spread: number, eyes: Tint | null): Likelihood[] {
  // The brightest part is left out even when it has not clipped, since a cast would clip it.
  const lit = band(samples, luminance, 0.2, 0.65).filter(sample => !isClipped(sample));
  if (lit.length < ENOUGH) {
    return [];
  }
  const tint = tintOf(meanOf(lit));
  // Anything white outshines the eyes, which lie in the shade of the lids.
  const isWhite = 0.5 * ramp(tint.level - (eyes?.level ?? -1), -0.8, 0.2);
  return [
    (warmth, green) =>
      isWhite *
        PAINT_GREEN *
        bell(tint.warmth - warmth, (tint.green - green) * PAINT_GREEN, spread) +
      (1 - isWhite) * (bell(tint.warmth - warmth, tint.green - green, DYE_SPREAD) + 0.5),
  ];
}

function eyeWhites(eyes: Tint): Likelihood {
  const { spread, narrowed, narrowedSpread } = EYE_WHITE;
  const warm = eyes.warmth - EYE_WHITE.warmth;
  const green = eyes.green - EYE_WHITE.green;
  return (w, g) =>
    (1 - narrowed) * bell(warm - w, green - g, spread) +
    narrowed * bell(warm - w - narrowedSpread, green - g, narrowedSpread);
}

/** The share of a normal distribution that falls in one step of the grid. */
function slice(value: number, spread: number, step: number): number {
  return (Math.exp(-0.5 * (value / spread) ** 2) * step) / (spread * Math.sqrt(2 * Math.PI));
}

function beforeLooking(warmth: number, offLine: number): number {
  const { share, spread } = BALANCED_CAMERA;
  return (
    (share * slice(warmth, spread, STEP) + (1 - share) * slice(warmth, CAST_SPREAD, STEP)) *
    ((offLine === 0 ? DAYLIGHT.share : 0) +
      (1 - DAYLIGHT.share) * slice(offLine, DAYLIGHT.offLineSpread, STEP / 2))
  );
}

export function estimateLight(
  backdrop: readonly Linear[],
  clothes: readonly Linear[],
  eyeWhite: Linear | null,
): LightEstimate {
  const eyes = eyeWhite && tintOf(eyeWhite);
  const evidence = [
    ...surface(backdrop, WALL_SPREAD, eyes),
    ...surface(clothes, CLOTH_SPREAD, eyes),
    ...(eyes ? [eyeWhites(eyes)] : []),
  ];
  const sum = { weight: 0, warmth: 0, green: 0, square: 0 };
  for (let w = -0.75; w <= 0.9; w += STEP) {
    for (let row = -18; row <= 10; row++) {
      const offLine = (row * STEP) / 2;
      const g = DAYLIGHT.slope * w + offLine;
      const weight = evidence.reduce(
        (product, likelihood) => product * likelihood(w, g),
        beforeLooking(w, offLine),
      );
      sum.weight += weight;
      sum.warmth += weight * w;
      sum.green += weight * g;
      sum.square += weight * (w * w + 4 * g * g);
    }
  }
  const warmth = sum.warmth / sum.weight;
  const green = sum.green / sum.weight;
  const strength = Math.hypot(warmth, 2 * green);
  return {
    white: { r: Math.exp(warmth / 2), g: Math.exp(green), b: Math.exp(-warmth / 2) },
    strength,
    spread: Math.sqrt(Math.max(0, sum.square / sum.weight - strength ** 2)),
  };
}
