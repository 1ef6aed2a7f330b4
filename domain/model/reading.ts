import * as z from "zod";
import type { Message } from "../message";
import { hexSchema } from "./fields";
import { CONTRASTS, SEASONS, SUBTYPES, UNDERTONES } from "./seasons";

const LIGHT_ISSUES = ["dim", "blownOut", "colored", "sideLit"] as const;
export type LightIssue = (typeof LIGHT_ISSUES)[number];

/** What a photo says about a person. A saved analysis holds all of it. */
export const readingSchema = z.object({
  season: z.enum(SEASONS),
  subtype: z.enum(SUBTYPES),
  runnerUp: z.object({ season: z.enum(SEASONS), subtype: z.enum(SUBTYPES) }),
  confidence: z.int().min(0).max(100),
  undertone: z.enum(UNDERTONES),
  skinHex: hexSchema,
  eyeHex: hexSchema,
  hairHex: hexSchema,
  hairSource: z.enum(["hair", "brows", "user"]),
  contrast: z.enum(CONTRASTS),
  /** The lightness gap between hair and skin, in L*. */
  contrastGap: z.number().min(0).max(100),
  lightIssue: z.enum(LIGHT_ISSUES).nullable(),
  /** The distance that the light adds to the fit, kept so that the hair can be corrected later. */
  lightDoubt: z.number().min(0),
});

export type Reading = z.infer<typeof readingSchema>;
export type ExplainedReading = Reading & { reasons: Message[] };
export type Coloring = Pick<Reading, "skinHex" | "eyeHex" | "hairHex">;

const CONFIDENT = 60;

/** A doubtful reading goes to the AI model if that is allowed, and gets a banner if it is kept. */
export function isDoubtful(reading: Pick<Reading, "confidence" | "lightIssue">): boolean {
  return reading.confidence < CONFIDENT || reading.lightIssue !== null;
}
