import fc from "fast-check";
import { anyColoring } from "../../../__tests__/support/arbitraries";
import { toLab } from "../../color/convert";
import { readingSchema } from "../../model/reading";
import { seasonOf, SEASONS } from "../../model/seasons";
import { classify } from "../classify";
import { NATURAL_HAIR, readingFromAi, withHair } from "../revise";

const inGoodLight = coloring =>
  classify({ ...coloring, hairSource: "hair", lightIssue: null, lightDoubt: 0 });

test("every coloring has a valid answer that follows the undertone rule", () => {
  fc.assert(
    fc.property(anyColoring, coloring => {
      const reading = inGoodLight(coloring);
      const { a, b } = toLab(coloring.skinHex);
      expect(readingSchema.safeParse(reading).error).toBeUndefined();
      expect(reading.reasons.length).toBeGreaterThanOrEqual(3);
      expect(seasonOf(reading.subtype)).toBe(reading.season);
      expect(reading.runnerUp.season).not.toBe(reading.season);
      if (a > 0) {
        expect(reading.undertone).toBe(b / a > 1.1 ? "warm" : b / a < 0.9 ? "cool" : "neutral");
      }
      const allowed = { warm: ["spring", "autumn"], cool: ["summer", "winter"], neutral: SEASONS };
      expect(allowed[reading.undertone]).toContain(reading.season);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ["warm and light", "#EDC19C", "#5F8A72", "#C09A5E", "spring"],
  ["cool and light", "#E6BDB6", "#66788A", "#8C7F70", "summer"],
  ["warm and deep", "#C68E66", "#5A4026", "#4A2E1C", "autumn"],
  ["cool with high contrast", "#EBC6C0", "#4A6A8A", "#181516", "winter"],
  ["cool and deep with low contrast", "#4A2E2B", "#2A1C18", "#1C1717", "winter"],
  ["deep warm skin with light hair and eyes", "#6E4526", "#8A7440", "#A8804A", "spring"],
  ["deep cool skin with gray hair", "#5A3A36", "#4A4038", "#A8A8AA", "summer"],
])("%s", (_name, skinHex, eyeHex, hairHex, season) => {
  const reading = inGoodLight({ skinHex, eyeHex, hairHex });
  expect(reading.season).toBe(season);
  expect(reading.confidence).toBeGreaterThanOrEqual(60);
});

test("poor light lowers the confidence and leaves the season", () => {
  fc.assert(
    fc.property(anyColoring, coloring => {
      const dim = classify({ ...coloring, hairSource: "hair", lightIssue: "dim", lightDoubt: 2.1 });
      expect(dim.confidence).toBeLessThan(60);
      expect(dim.season).toBe(inGoodLight(coloring).season);
    }),
  );
});

test("naming the natural hair changes the season without a photo", () => {
  const bleached = inGoodLight({ skinHex: "#C68E66", eyeHex: "#4A3020", hairHex: "#D8C08A" });
  expect(bleached.season).toBe("spring");
  expect(withHair(bleached, NATURAL_HAIR.black)).toMatchObject({
    season: "autumn",
    hairSource: "user",
    skinHex: "#C68E66",
  });
});

test("the model's season stands, and the subtype follows from it", () => {
  fc.assert(
    fc.property(anyColoring, fc.constantFrom(...SEASONS), (coloring, season) => {
      const reading = readingFromAi({
        ...coloring,
        season,
        confidence: 70,
        undertone: "cool",
        reasoning: ["x"],
      });
      expect(seasonOf(reading.subtype)).toBe(season);
      expect(reading.runnerUp.season).not.toBe(season);
    }),
  );
});
