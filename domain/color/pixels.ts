import { decode } from "jpeg-js";
import { p3ToLinearRgb, toLinearRgb } from "./convert";
import type { Linear } from "./linear";

/** An upright picture, four bytes a pixel in RGBA order. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
  /** The values are Display P3, not sRGB. */
  wideGamut?: boolean;
}

export interface Point {
  x: number;
  y: number;
}

/** A color profile comes first in a JPEG, and names itself in ASCII or UTF-16. */
function isDisplayP3(jpeg: Uint8Array): boolean {
  const head = String.fromCharCode(...jpeg.subarray(0, 2048)).replaceAll("\0", "");
  return /ICC_PROFILE.*(Display P3|DCI-P3)/s.test(head);
}

export function decodeJpeg(jpeg: Uint8Array): Pixels {
  const { width, height, data } = decode(jpeg, {
    useTArray: true,
    maxResolutionInMP: 2,
    maxMemoryUsageInMB: 64,
  });
  return { width, height, data, wideGamut: isDisplayP3(jpeg) };
}

const LINEAR = Array.from(
  { length: 256 },
  (_, value) => toLinearRgb({ mode: "rgb", r: value / 255, g: 0, b: 0 }).r,
);

/** The light at a point, or null outside the picture. Only pixels asked for are converted. */
export function lightAt(pixels: Pixels, x: number, y: number): Linear | null {
  const { width, height, data } = pixels;
  if (!(x >= 0 && y >= 0 && x < width && y < height)) {
    return null;
  }
  const at = (Math.floor(y) * width + Math.floor(x)) * 4;
  return pixels.wideGamut
    ? p3ToLinearRgb(data[at], data[at + 1], data[at + 2])
    : { r: LINEAR[data[at]], g: LINEAR[data[at + 1]], b: LINEAR[data[at + 2]] };
}
