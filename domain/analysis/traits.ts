import { toLab, toLch } from "../color/convert";
import type { Coloring } from "../model/reading";
import type { Undertone } from "../model/seasons";
import { clamp, ramp } from "../numbers";

const degrees = (ratio: number): number => (Math.atan(ratio) * 180) / Math.PI;
/** The spec's limits on b* over a*, as hue angles so that an a* near zero is safe. */
const WARM_ABOVE = degrees(1.1);
const COOL_BELOW = degrees(0.9);

/** A person's coloring on the axes that seasons are told apart by. */
export interface Traits {
  undertone: Undertone;
  /** The skin's hue, from -1 (clearly pink) to 1 (clearly golden). */
  warmth: number;
  /** The same for hair and eyes, from ashy and blue to golden and copper. */
  featureWarmth: number;
  /** The whole coloring in L*, led by hair and eyes so that deep skin rules out no season. */
  lightness: number;
  contrastGap: number;
  /** How much the eyes stand out against the hair, from 0 to 1. */
  sparkle: number;
}

export function traitsOf({ skinHex, eyeHex, hairHex }: Coloring): Traits {
  const [skin, eye, hair] = [skinHex, eyeHex, hairHex].map(toLab);
  const hue = (Math.atan2(skin.b, skin.a) * 180) / Math.PI;
  // Yellow is weighed against lightness, since dark hair and eyes can hold little of it.
  const gold = (0.65 * hair.b) / (hair.l + 12) + (0.35 * eye.b) / (eye.l + 12);
  return {
    undertone: hue > WARM_ABOVE ? "warm" : hue < COOL_BELOW ? "cool" : "neutral",
    warmth: clamp((hue - (WARM_ABOVE + COOL_BELOW) / 2) / 11, -1, 1),
    featureWarmth: clamp((gold - 0.12) / 0.14, -1, 1),
    lightness: 0.6 * hair.l + 0.2 * eye.l + 0.2 * skin.l,
    contrastGap: Math.round(Math.abs(skin.l - hair.l) * 10) / 10,
    sparkle: ramp(eye.l - hair.l + toLch(eye).c / 2, 5, 30),
  };
}
