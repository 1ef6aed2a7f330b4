import { balanced, band, linearToHex, luminance, meanOf, scaled } from "../color/linear";
import type { Linear } from "../color/linear";
import { lightAt } from "../color/pixels";
import type { Pixels, Point } from "../color/pixels";

export type FabricProblem = "tooDark" | "blownOut" | "notWhite";
export type FabricReading = { hex: string } | { problem: FabricProblem };

/** A fabric needs few pixels, and fewer decode faster. */
export const FABRIC_EDGE = 480;
/** The radius of a tap, as a share of the long edge: wide enough to cross a fold. */
const FABRIC_RADIUS = 0.05;
const WHITE_RADIUS = 0.02;
/** Paper and white cotton reflect about this much. */
const WHITE = 0.9;
const TOO_DARK = 0.06;

/** The pixels of a square around a point, given as shares of the width and height. */
function patch(pixels: Pixels, at: Point, radius: number, across = 8): Linear[] {
  const step = (radius * Math.max(pixels.width, pixels.height)) / across;
  const lights: Linear[] = [];
  for (let row = -across; row <= across; row++) {
    for (let column = -across; column <= across; column++) {
      const x = at.x * (pixels.width - 1) + column * step;
      const light = lightAt(pixels, x, at.y * (pixels.height - 1) + row * step);
      if (light) {
        lights.push(light);
      }
    }
  }
  return lights;
}

/** A fold changes only the brightness; a different surface changes the hue, or far more. */
function isSameSurface(a: Linear, b: Linear): boolean {
  const ratios = [a.r, a.g, a.b].map((value, i) => (value + 0.01) / ([b.r, b.g, b.b][i] + 0.01));
  const [low, high] = [Math.min(...ratios), Math.max(...ratios)];
  return high / low < 1.7 && high < 2.8 && low > 0.35;
}

/** Folds only ever take light away, so a surface's color is that of its well-lit part. */
function surfaceAt(pixels: Pixels, at: Point, radius: number): Linear {
  const touched = meanOf(band(patch(pixels, at, 0.006, 2), luminance, 0.4, 0.6));
  const surface = patch(pixels, at, radius).filter(light => isSameSurface(light, touched));
  return surface.length > 0 ? meanOf(band(surface, luminance, 0.7, 0.95)) : touched;
}

function isBlownOut({ r, g, b }: Linear): boolean {
  return Math.min(r, g, b) > 0.97;
}

/** The color of the fabric at one tap, corrected by another on something white. */
export function readFabric(pixels: Pixels, fabricAt: Point, whiteAt: Point | null): FabricReading {
  const fabric = surfaceAt(pixels, fabricAt, FABRIC_RADIUS);
  const frame = patch(pixels, { x: 0.5, y: 0.5 }, 0.5, 16);
  if (luminance(meanOf(band(frame, luminance, 0.98, 1))) < TOO_DARK) {
    return { problem: "tooDark" };
  }
  if (isBlownOut(fabric)) {
    return { problem: "blownOut" };
  }
  const white = whiteAt && surfaceAt(pixels, whiteAt, WHITE_RADIUS);
  // The pure white of a product page says that there is nothing to correct.
  if (!white || isBlownOut(white)) {
    return { hex: linearToHex(fabric) };
  }
  const channels = [white.r, white.g, white.b];
  if (luminance(white) < TOO_DARK || Math.max(...channels) > 3 * Math.min(...channels)) {
    return { problem: "notWhite" };
  }
  return { hex: linearToHex(scaled(balanced(fabric, white), WHITE / luminance(white))) };
}
