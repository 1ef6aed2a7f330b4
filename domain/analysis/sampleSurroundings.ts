import { band, isClipped, luminance, meanOf } from "../color/linear";
import type { Linear } from "../color/linear";
import type { Pixels } from "../color/pixels";
import type { Face } from "./face";
import { sampleAt, sampleBox, tintGap, tintOf } from "./samples";
import type { Sample } from "./samples";

const GRID = 32;

export interface Surroundings {
  /** What lies beside and above the head, clear of all but very full hair. */
  backdrop: Sample[];
  /** What covers the chest and shoulders. */
  clothes: Sample[];
  /** The frame's mean brightness on 0-255, as the picture is encoded. */
  frameMean: number;
  /** The luminance of the frame's brightest fiftieth. */
  highlight: number;
  /** The share of the frame that is too bright to hold any detail. */
  burntShare: number;
}

export function sampleSurroundings(pixels: Pixels, face: Face, skin: Linear): Surroundings {
  const frame: Sample[] = [];
  let total = 0;
  for (let i = 0; i < GRID * GRID; i++) {
    const x = Math.floor((((i % GRID) + 0.5) * pixels.width) / GRID);
    const y = Math.floor(((Math.floor(i / GRID) + 0.5) * pixels.height) / GRID);
    const [r, g, b] = pixels.data.subarray((y * pixels.width + x) * 4);
    total += luminance({ r, g, b });
    frame.push(sampleAt(pixels, { x, y })!);
  }
  const skinTint = tintOf(skin);
  return {
    backdrop: frame.filter(sample => {
      const { x, y } = face.toFace(sample);
      return y < 1.2 && (x / 1.65) ** 2 + (Math.min(y, 0) / 2.15) ** 2 > 1;
    }),
    clothes: sampleBox(pixels, face, { left: -1.8, right: 1.8, top: 2.6, bottom: 4 }, 0.12).filter(
      sample => tintGap(tintOf(sample), skinTint) > 0.45,
    ),
    frameMean: total / frame.length,
    burntShare: frame.filter(isClipped).length / frame.length,
    highlight: luminance(meanOf(band(frame, luminance, 0.98, 1))),
  };
}
