import { band, isClipped, luminance } from "../color/linear";
import type { Pixels } from "../color/pixels";
import { contains } from "./face";
import type { Face } from "./face";
import { boundsOf, sampleBox, tintGap, tintOf, typicalOf } from "./samples";
import type { Box, Sample } from "./samples";

const STEP = 0.04;
/** Past these gaps from the middle of the face, a pixel is hair, beard, a frame or a shadow. */
const MAX_TINT_GAP = 0.35;
const MAX_LEVEL_GAP = 0.6;

export interface SkinSamples {
  kept: Sample[];
  /** How much brighter one cheek is than the other, as a log ratio. */
  sideGap: number;
  clippedShare: number;
}

export function sampleSkin(pixels: Pixels, face: Face): SkinSamples {
  const within = (box: Box): Sample[] =>
    sampleBox(pixels, face, box, STEP).filter(({ x, y }) => contains(face.oval, x, y));
  const bothSides = (box: Box): Sample[][] => [
    within(box),
    within({ ...box, left: -box.right, right: -box.left }),
  ];
  const browTop = Math.min(...face.brows.map(brow => boundsOf(face, brow).top));
  const forehead = within({ left: -0.48, right: 0.48, top: browTop - 0.4, bottom: browTop - 0.04 });
  const nose = within({ left: -0.12, right: 0.12, top: -0.4, bottom: 0.44 });
  const cheeks = bothSides({ left: 0.36, right: 0.8, top: 0.28, bottom: 0.64 });
  // A smile flushes the cheeks and pales the skin below them, so the two together hold steady.
  const lowerCheeks = bothSides({ left: 0.6, right: 0.88, top: 0.64, bottom: 1.12 });
  // The neck neither flushes nor wears makeup. Where it is covered, nothing there passes as skin.
  const neck = sampleBox(
    pixels,
    face,
    { left: -0.5, right: 0.5, top: 2.25, bottom: 2.85 },
    STEP * 0.8,
  );

  // A fringe or a beard cannot reach the nose and cheeks, so they say what this skin looks like.
  const bare = [...nose, ...cheeks.flat()];
  const skin = tintOf(typicalOf(bare));
  const isSkin = (sample: Sample): boolean => {
    const tint = tintOf(sample);
    return tintGap(tint, skin) < MAX_TINT_GAP && Math.abs(tint.level - skin.level) < MAX_LEVEL_GAP;
  };
  const [one, other] = cheeks.map(cheek => tintOf(typicalOf(cheek)).level);
  return {
    kept: [forehead, nose, ...cheeks, ...lowerCheeks, neck].flatMap(region =>
      // The brighter part carries the lamp's own color as shine; the darkest is shadow.
      band(region.filter(isSkin), luminance, 0.1, 0.6),
    ),
    sideGap: Math.abs(one - other) || 0,
    clippedShare: bare.filter(isClipped).length / bare.length,
  };
}
