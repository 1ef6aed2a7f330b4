import type { AiResult } from "../api/aiResult";
import type { ExplainedReading, Reading } from "../model/reading";
import { classify, placeInSeason } from "./classify";
import { traitsOf } from "./traits";

export const NATURAL_HAIR = {
  black: "#1B1716",
  darkBrown: "#352721",
  brown: "#564030",
  red: "#8F4727",
  ashBlond: "#94866F",
  goldenBlond: "#C9A870",
} as const;

/** The reading again with the hair that the user names. It needs no photo. */
export function withHair(reading: Reading, hairHex: string): ExplainedReading {
  return classify({ ...reading, hairHex, hairSource: "user" });
}

/** The model gives a season and colors; the subtype, runner-up and contrast follow from them. */
export function readingFromAi(result: AiResult): Reading {
  const { season, confidence, undertone, skinHex, eyeHex, hairHex } = result;
  return {
    ...placeInSeason(traitsOf(result), season),
    confidence,
    undertone,
    skinHex,
    eyeHex,
    hairHex,
    hairSource: "hair",
    lightIssue: null,
    lightDoubt: 0,
  };
}
