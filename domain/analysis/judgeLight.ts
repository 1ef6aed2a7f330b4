import type { LightIssue } from "../model/reading";
import { clamp, ramp } from "../numbers";
import type { LightEstimate } from "./estimateLight";

/** None of these is the brightness of the skin, which says nothing about the light. */
export interface LightCues {
  frameMean: number;
  highlight: number;
  burntShare: number;
  /** The luminance of the eye whites, or null if they cannot be seen. */
  eyeWhite: number | null;
  eyeOpening: number;
  sideGap: number;
  clippedShare: number;
  light: LightEstimate;
}

const FRAME_LIMITS = { dark: 40, bright: 230 };
/** L* 35. Open eyes read over 44 in good light, whatever the skin, and under 33 in dim selfies. */
const DIM_EYES = 0.085;
/** Lids closer than this shade the eye whites, which then read as low as two thirds of that. */
const NARROWED = 0.13;
const MAX_CLIPPED_SHARE = 0.3;
/** Deep skin does not clip when overexposed, but the eye whites glare and the background burns. */
const GLARE = { eyeWhite: 0.65, burntShare: 0.35 };
const MAX_CAST = 0.45;
/** One cheek two and a half times as bright as the other. */
const MAX_SIDE_GAP = Math.log(2.5);
/** Enough to take the clearest fit below a confidence of 60. */
const POOR_LIGHT_DOUBT = 2.1;

/** The first issue is the one to fix first. */
function issueOf(cues: LightCues): LightIssue | null {
  const dimBelow = cues.eyeOpening < NARROWED ? DIM_EYES * 0.67 : DIM_EYES;
  const glares = (cues.eyeWhite ?? 0) > GLARE.eyeWhite && cues.burntShare > GLARE.burntShare;
  const issues: [LightIssue, boolean][] = [
    ["dim", cues.frameMean < FRAME_LIMITS.dark || (cues.eyeWhite ?? cues.highlight / 2) < dimBelow],
    [
      "blownOut",
      cues.frameMean > FRAME_LIMITS.bright || cues.clippedShare > MAX_CLIPPED_SHARE || glares,
    ],
    ["colored", cues.light.strength > MAX_CAST],
    ["sideLit", cues.sideGap > MAX_SIDE_GAP],
  ];
  return issues.find(([, applies]) => applies)?.[0] ?? null;
}

export function judgeLight(cues: LightCues): { lightIssue: LightIssue | null; lightDoubt: number } {
  const lightIssue = issueOf(cues);
  const doubt = ramp(cues.light.spread, 0.08, 0.35) + (lightIssue ? POOR_LIGHT_DOUBT : 0);
  return { lightIssue, lightDoubt: Math.round(doubt * 100) / 100 };
}

/**
 * Lifts an underexposed photo, by at most 0.6 stops, until its highlights are white. It stops
 * early where the eye whites are bright already, as in a good photo with nothing white in it.
 */
export function exposureGain({ highlight, eyeWhite }: LightCues): number {
  return clamp(Math.min(0.95 / highlight, 0.55 / (eyeWhite ?? 1)), 1, 1.5);
}
