import { toLch } from "../color/convert";
import { balanced, band, linearToLab, luminance, meanOf } from "../color/linear";
import type { Linear } from "../color/linear";
import type { Pixels } from "../color/pixels";
import { lerp, ramp } from "../numbers";
import { contains } from "./face";
import type { Face } from "./face";
import { boundsOf, sampleAt, sampleBox, tintGap, tintOf, typicalOf } from "./samples";
import type { Sample, Tint } from "./samples";

/**
 * Rays fan out from between the eyes. Along each, in face units, a head ends no sooner than
 * `SKULL` and is not followed past `FULL_HAIR`; hair is read just inside that edge.
 */
const RAYS = 35;
const SKULL = 1.35;
const FULL_HAIR = 1.8;
const BEYOND_HAIR = [2.15, 2.35];
const STEP = 0.03;
const MIN_HAIR_SHARE = 0.2;
const BAND = { from: 0.4, to: 0.1 };

export interface HairSamples {
  source: "hair" | "brows";
  kept: Sample[];
}

interface Context {
  skin: Linear;
  white: Linear;
  backdrop: Sample[];
}

function looksLike(a: Tint, b: Tint): boolean {
  return tintGap(a, b) < 0.2 && Math.abs(a.level - b.level) < 0.45;
}

/** Scalp is smooth, and has the skin's own tint, paler where it shines. */
function isScalp(strands: Sample[][], tint: Tint, skin: Tint): boolean {
  const bends = strands.flatMap(strand => {
    const levels = strand.map(sample => tintOf(sample).level);
    return levels.slice(2).map((level, i) => Math.abs(level - 2 * levels[i + 1] + levels[i]));
  });
  const roughness = band(bends, bend => bend, 0.5, 0.5)[0];
  const fullness =
    (tint.warmth * skin.warmth + 4 * tint.green * skin.green) /
    (skin.warmth ** 2 + 4 * skin.green ** 2);
  const alike = { warmth: skin.warmth * fullness, green: skin.green * fullness, level: 0 };
  const level = tint.level - skin.level;
  // Fair hair is yellower than skin; a scalp is only ever redder.
  const hasSkinHue = tintGap(tint, alike) < 0.3 || tint.green < alike.green;
  // Stubble roughens a scalp that is still as bright as the face.
  const isSmooth = roughness < (level > -0.4 ? 0.22 : 0.14);
  return level > -1.15 && isSmooth && hasSkinHue && fullness > 0.2 && fullness < 1.4;
}

/** Melanin makes black, brown, red and blond, and its loss makes gray. The rest is dye or cloth. */
function isNaturalHair(color: Linear): boolean {
  const { l, c, h } = toLch(linearToLab(color));
  return c < 7.5 || (h > (l < 30 ? 5 : 35) && h < 100 && c < 18 + l * 0.6);
}

/** A scarf runs on around the cheeks and under the chin, where hair leaves a gap. */
function isWrapped(pixels: Pixels, face: Face, crown: Tint): boolean {
  const { left, right, bottom } = boundsOf(face, face.oval);
  const around = [
    ...[0.4, 0.7, 1].flatMap(y => [face.toImage(left - 0.1, y), face.toImage(right + 0.1, y)]),
    ...[-0.4, -0.2, 0, 0.2, 0.4].flatMap(x => [0.2, 0.4].map(y => face.toImage(x, bottom + y))),
  ];
  const alike = around.filter(point => {
    const sample = sampleAt(pixels, point);
    const tint = sample && tintOf(sample);
    return tint && tintGap(tint, crown) < 0.25 && Math.abs(tint.level - crown.level) < 1;
  });
  return alike.length >= around.length * 0.85;
}

function sampleRay(pixels: Pixels, face: Face, angle: number, wall: Tint[]): Sample[] {
  const at = (reach: number): Sample | null =>
    sampleAt(pixels, face.toImage(0.8 * reach * Math.sin(angle), -reach * Math.cos(angle)));
  const behind = [...wall, ...BEYOND_HAIR.flatMap(reach => at(reach) ?? []).map(tintOf)];
  const isOnHead = (sample: Sample | null): boolean => {
    const tint = sample && tintOf(sample);
    return tint !== null && !behind.some(other => looksLike(tint, other));
  };
  let edge = SKULL;
  while (edge < FULL_HAIR && isOnHead(at(edge))) {
    edge += STEP;
  }
  const strand: Sample[] = [];
  for (let reach = edge - BAND.from; reach < edge - BAND.to; reach += STEP) {
    const sample = at(reach);
    if (sample) {
      strand.push(sample);
    }
  }
  return strand;
}

/** A ray may start on the forehead. */
function pastHairline(strand: Sample[], skin: Tint): Sample[] {
  const first = strand.map(tintOf).findIndex(tint => {
    const level = tint.level - skin.level;
    return level < -0.9 || tintGap(tint, skin) > (level > 0 ? 0.5 : 0.28);
  });
  return first < 0 ? [] : strand.slice(first);
}

function sampleCrown(pixels: Pixels, face: Face, { skin, white, backdrop }: Context): Sample[] {
  const wall = backdrop.length > 0 ? [tintOf(typicalOf(backdrop))] : [];
  const strands = Array.from({ length: RAYS }, (_, i) =>
    sampleRay(pixels, face, ((i / (RAYS - 1) - 0.5) * Math.PI) / 1.5, wall),
  );
  const skinTint = tintOf(skin);
  const hair = strands.flatMap(strand => pastHairline(strand, skinTint));
  if (hair.length < strands.flat().length * MIN_HAIR_SHARE || hair.length < RAYS) {
    return [];
  }
  // The bright part of dark hair is a colorless shine; the bright part of fair hair is its color.
  const shade = linearToLab(balanced(meanOf(band(hair, luminance, 0.05, 0.35)), white));
  const from = lerp(0.1, 0.45, ramp(shade.b, 4, 10) * ramp(shade.l, 14, 30));
  const kept = band(hair, luminance, from, from + 0.45);
  const color = meanOf(kept);
  const inDaylight = balanced(color, white);
  const isHair =
    !isScalp(strands, tintOf(inDaylight), tintOf(balanced(skin, white))) &&
    !wall.some(tint => looksLike(tint, tintOf(color))) &&
    isNaturalHair(inDaylight) &&
    !isWrapped(pixels, face, tintOf(color));
  return isHair ? kept : [];
}

function sampleBrows(pixels: Pixels, face: Face): Sample[] {
  const samples = face.brows.flatMap(brow =>
    sampleBox(pixels, face, boundsOf(face, brow), 0.02).filter(({ x, y }) => contains(brow, x, y)),
  );
  // Skin shows through brows, so only their densest part counts.
  return band(samples, luminance, 0.02, 0.25);
}

export function sampleHair(pixels: Pixels, face: Face, context: Context): HairSamples {
  const kept = sampleCrown(pixels, face, context);
  return kept.length > 0
    ? { source: "hair", kept }
    : { source: "brows", kept: sampleBrows(pixels, face) };
}
