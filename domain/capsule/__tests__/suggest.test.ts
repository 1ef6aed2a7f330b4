import fc from "fast-check";
import { anyPalette } from "../../../__tests__/support/arbitraries";
import { makeOutfits } from "../../ideas/outfits";
import { CATEGORIES } from "../../model/categories";
import {
  CAPSULE_SIZES,
  DEFAULT_PREFERENCES,
  DEPARTMENTS,
  INTERESTS,
  STYLES,
} from "../../model/profile";
import { SUBTYPES } from "../../model/seasons";
import { makePalette } from "../../palette/makePalette";
import { seeded } from "../../random";
import { occasionsOf } from "../chooseDesigns";
import { notesSchema, ownItemSchema } from "../itemInput";
import { suggest } from "../suggest";

const COUNTS = {
  10: [3, 2, 1, 2, 1, 1],
  20: [6, 4, 2, 3, 3, 2],
  30: [9, 6, 3, 5, 4, 3],
  40: [12, 8, 4, 6, 6, 4],
};
const ANIMAL = /leather|wool|silk|\bdown\b|\bfur\b|suede|cashmere|merino|shearling/i;
const PALETTES = SUBTYPES.map(subtype => makePalette(subtype, 35).colors);
const tally = (pieces, field, kinds) =>
  kinds.map(kind => pieces.filter(piece => piece[field] === kind).length);
const anyPreferences = fc.record({
  style: fc.constantFrom(...STYLES),
  capsuleSize: fc.constantFrom(...CAPSULE_SIZES),
  department: fc.constantFrom(...DEPARTMENTS),
  interests: fc.subarray([...INTERESTS]),
  veganOnly: fc.boolean(),
});

describe.each(STYLES)("%s", style => {
  test.each(DEPARTMENTS)(
    "for %s is exact at every size, interest set and vegan setting",
    department => {
      let run = 0;
      for (const capsuleSize of CAPSULE_SIZES) {
        for (let bits = 0; bits < 64; bits++) {
          const interests = INTERESTS.filter((_, i) => Math.floor(bits / 2 ** i) % 2);
          const veganOnly = bits >= 32;
          const colors = PALETTES[run++ % PALETTES.length];
          const pieces = suggest(
            colors,
            { style, department, capsuleSize, interests, veganOnly },
            [],
            `${run}`,
          );
          const groups = pieces.map(({ colorHex }) => colors.find(({ hex }) => hex === colorHex));
          expect(tally(pieces, "category", CATEGORIES)).toEqual(COUNTS[capsuleSize]);
          expect(tally(groups, "group", ["neutral", "primary", "accent"])).toEqual(
            [6, 3, 1].map(tenths => (tenths * capsuleSize) / 10),
          );
          expect(new Set(pieces.map(({ design }) => design)).size).toBe(capsuleSize);
          expect(
            pieces.filter(
              ({ category, colorGroup }) =>
                /bottom|outerwear/.test(category) && colorGroup !== "neutral",
            ),
          ).toEqual([]);
          expect(
            pieces.filter(
              piece => veganOnly && (!piece.vegan || ANIMAL.test(piece.name + piece.material)),
            ),
          ).toEqual([]);
          expect(
            pieces.filter(
              ({ noun }) => department === "men" && /dress|skirt|blouse|heels/.test(noun),
            ),
          ).toEqual([]);
        }
      }
    },
  );
});

test("owned pieces count toward the size, and are never suggested twice", () => {
  fc.assert(
    fc.property(
      anyPalette,
      anyPreferences,
      anyPreferences,
      fc.array(fc.boolean(), { minLength: 40 }),
      ({ colors }, before, after, owns) => {
        const kept = suggest(colors, before, [], "first").filter((_, i) => owns[i]);
        const all = [...kept, ...suggest(colors, after, kept, "second")];
        expect(all).toHaveLength(Math.max(after.capsuleSize, kept.length));
        expect(new Set(all.map(({ name }) => name)).size).toBe(all.length);
      },
    ),
  );
});

test("styles differ, interests weigh, and a new seed gives a fresh set", () => {
  const make = (choices, seed = "a") =>
    suggest(PALETTES[0], { ...DEFAULT_PREFERENCES, ...choices }, [], seed);
  const shared = (a, b, field) =>
    a.filter(piece => b.some(other => other[field] === piece[field])).length;
  const sporty = pieces =>
    pieces.filter(({ design }) => occasionsOf(design).includes("active")).length;
  STYLES.slice(1).forEach((style, i) =>
    expect(shared(make({ style }), make({ style: STYLES[i] }), "design")).toBeLessThanOrEqual(5),
  );
  expect(sporty(make({ interests: ["active"] }))).toBeGreaterThan(
    sporty(make({ interests: ["evening"] })) + 1,
  );
  expect(shared(make({}), make({}, "b"), "name")).toBeLessThanOrEqual(10);
  expect(make({})).toEqual(make({}));
});

test("a capsule gives three to five complete outfits that favor what is owned", () => {
  fc.assert(
    fc.property(anyPalette, anyPreferences, fc.string(), ({ colors }, preferences, seed) => {
      const capsule = suggest(colors, preferences, [], seed).map((piece, i) => ({
        ...piece,
        id: `${i}`,
        status: ["skipped", "owned"][i] ?? "unset",
      }));
      const outfits = makeOutfits(capsule, preferences.interests, seeded(seed)).map(
        ({ items }) => items,
      );
      expect([3, 4, 5]).toContain(outfits.length);
      expect(outfits.flat()).not.toContain(capsule[0]);
      expect(outfits.flat()).toContain(capsule[1]);
      outfits.forEach(items =>
        expect(items.map(({ category }) => category).join()).toMatch(
          /^(top,bottom|dress(,top)?),shoes/,
        ),
      );
    }),
  );
});

test("names and notes are trimmed and counted by code point", () => {
  const name = text =>
    ownItemSchema.safeParse({ name: text, category: "top", hex: "1f2a44" }).data?.name;
  expect([name("  Tee "), name("😀".repeat(60)), name("a".repeat(61)), name("   ")]).toEqual([
    "Tee",
    "😀".repeat(60),
    undefined,
    undefined,
  ]);
  expect([500, 501].map(length => notesSchema.safeParse("😀".repeat(length)).success)).toEqual([
    true,
    false,
  ]);
});
