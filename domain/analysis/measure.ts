import { toHex, toLch, toRgb } from "../color/convert";
import { balanced, linearToHex, linearToLab, luminance, meanOf, scaled } from "../color/linear";
import type { Linear } from "../color/linear";
import type { Pixels } from "../color/pixels";
import type { Coloring, Reading } from "../model/reading";
import { minBy } from "../numbers";
import { estimateLight } from "./estimateLight";
import type { Face } from "./face";
import { exposureGain, judgeLight } from "./judgeLight";
import { PhotoError } from "./photoError";
import { sampleEyes } from "./sampleEyes";
import { sampleHair } from "./sampleHair";
import { sampleSkin } from "./sampleSkin";
import { sampleSurroundings } from "./sampleSurroundings";
import { tintGap, tintOf } from "./samples";

export type Measurement = Coloring & Pick<Reading, "hairSource" | "lightIssue" | "lightDoubt">;

/** Even very pale or very deep skin is far from gray, so only a monochrome photo is this close. */
const MIN_SKIN_TINT = 0.06;
const GRAY = { warmth: 0, green: 0, level: 0 };
const CLOSED = 0.04;
const MIN_EYE_WHITE_SAMPLES = 12;

/**
 * Rounding to a hex can turn a skin hue by a degree, and the neutral band is only six wide. Of
 * the hexes one step from the nearest, this takes the one that best keeps the hue.
 */
function hexKeepingHue(color: Linear): string {
  const exact = toLch(linearToLab(color));
  const { r, g, b } = toRgb(linearToHex(color))!;
  const steps = [0, -1 / 255, 1 / 255];
  const nearby = steps.flatMap(dr =>
    steps.flatMap(dg =>
      steps.map(db => ({ mode: "rgb", r: r + dr, g: g + dg, b: b + db }) as const),
    ),
  );
  return toHex(
    minBy(nearby, candidate => {
      const { h, c } = toLch(candidate);
      return Math.abs(h - exact.h) + 0.3 * Math.abs(c - exact.c);
    }),
  );
}

/** Skin, eye and hair colors as they would be in neutral light. */
export function measure(pixels: Pixels, face: Face): Measurement {
  const skinSamples = sampleSkin(pixels, face);
  const eyes = sampleEyes(pixels, face);
  if (skinSamples.kept.length === 0 || eyes.iris.length === 0 || eyes.opening < CLOSED) {
    throw new PhotoError("faceHidden");
  }
  const skin = meanOf(skinSamples.kept);
  const around = sampleSurroundings(pixels, face, skin);
  const eyeWhite = eyes.white.length >= MIN_EYE_WHITE_SAMPLES ? meanOf(eyes.white) : null;
  const light = estimateLight(around.backdrop, around.clothes, eyeWhite);
  const cues = {
    ...around,
    ...skinSamples,
    eyeWhite: eyeWhite && luminance(eyeWhite),
    eyeOpening: eyes.opening,
    light,
  };
  const verdict = judgeLight(cues);
  if (tintGap(tintOf(skin), GRAY) < MIN_SKIN_TINT && verdict.lightIssue !== "blownOut") {
    throw new PhotoError("noColor");
  }
  const hair = sampleHair(pixels, face, { skin, white: light.white, backdrop: around.backdrop });
  if (hair.kept.length === 0) {
    throw new PhotoError("faceHidden");
  }
  const gain = exposureGain(cues);
  const corrected = (color: Linear): Linear => scaled(balanced(color, light.white), gain);
  return {
    ...verdict,
    skinHex: hexKeepingHue(corrected(skin)),
    eyeHex: linearToHex(corrected(meanOf(eyes.iris))),
    hairHex: linearToHex(corrected(meanOf(hair.kept))),
    hairSource: hair.source,
  };
}
