import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { basename } from "node:path";
import { deltaE, toLab, toLch } from "../domain/color/convert";
import { drawnPortrait } from "./support/drawnPortrait";
import { expect, needsPhotos, PHOTOS, test } from "./support/fixtures";

function analyze(files) {
  const output = execFileSync(
    process.execPath,
    ["--import", "tsx", "scripts/analyze.ts", ...files],
    { encoding: "utf8" },
  );
  return output
    .trim()
    .split("\n")
    .map(line => JSON.parse(line));
}

function analyzeFolder(folder) {
  needsPhotos();
  const names = readdirSync(`${PHOTOS}/${folder}`).filter(name => !/LICENSE|csv$/.test(name));
  return analyze(names.map(name => `${PHOTOS}/${folder}/${name}`)).map(result => ({
    ...result,
    name: basename(result.file),
  }));
}

test("drawn portraits are read within 3 CIEDE2000, from very light to very deep skin", async ({
  draw,
}) => {
  const people = [
    ["#F4DACD", "#6F8FAE", "#C9A870"],
    ["#EBC0A8", "#5E7048", "#8F4727"],
    ["#D9A578", "#6B4A2A", "#564030"],
    ["#B98058", "#5A3A22", "#1B1716"],
    ["#8A5A3C", "#45291A", "#A9A7A6"],
    ["#603A28", "#33200F", "#171312"],
    ["#412920", "#2A1A12", "#0F0D0D"],
  ].map(([skinHex, eyeHex, hairHex]) => ({ skinHex, eyeHex, hairHex }));
  const cases = people.flatMap(person =>
    [{}, { tilt: 10, wall: "#5B7FA6" }].map(setting => ({ person, setting })),
  );
  const files = [];
  for (const { person, setting } of cases) {
    files.push(await draw(drawnPortrait(person, setting)));
  }
  analyze(files).forEach((found, i) => {
    const { person } = cases[i];
    Object.keys(person).forEach(part =>
      expect
        .soft(deltaE(found[part], person[part]), `${JSON.stringify(cases[i])} ${part}`)
        .toBeLessThan(3),
    );
  });
});

test("one portrait gives one answer however it was saved", () => {
  const results = analyzeFolder("as-saved");
  const reference = results.find(({ name }) => name === "reference.jpg");
  for (const { name, error, season, skinHex } of results) {
    if (name.endsWith(".heic")) {
      expect(error).toContain("HEIC");
    } else {
      expect([season, deltaE(skinHex, reference.skinHex) < 2], name).toEqual([
        reference.season,
        true,
      ]);
    }
  }
});

test("unusable photos name their cause", () => {
  const errors = folder => analyzeFolder(folder).map(({ error }) => error);
  expect(errors("unusable")).toEqual(
    ["black and white", "cut off", "empty", "not a picture", "too small"].map(cause =>
      expect.stringContaining(cause),
    ),
  );
  expect(errors("several-faces")).toEqual(Array(3).fill("Use a photo with one face"));
  expect(errors("no-face")).toEqual(Array(2).fill("No face found"));
});

test("the blue backdrop is never the hair, and a bald head gives the brows", () => {
  for (const { name, hairHex, hairSource } of analyzeFolder("varied")) {
    expect(toLab(hairHex).b, name).toBeGreaterThan(-2);
    if (/^(bald|red)/.test(name)) {
      expect(hairSource, name).toBe(name.startsWith("bald") ? "brows" : "hair");
    }
  }
});

test("dim selfies are flagged, bright ones are not, and a red cast is corrected or flagged", () => {
  expect(analyzeFolder("selfies").map(({ poorLight }) => poorLight)).toEqual([
    false,
    false,
    true,
    true,
  ]);
  // Uncorrected, these faces average a hue of 27 degrees.
  const hues = analyzeFolder("red-cast")
    .filter(({ poorLight }) => !poorLight)
    .map(({ skinHex }) => toLch(skinHex).h);
  expect(hues.reduce((sum, hue) => sum + hue - 38, 0)).toBeGreaterThanOrEqual(0);
});

test("every studio photo has a result, confidently, across all four seasons", () => {
  const results = analyzeFolder("studio");
  const count = isSo => results.filter(isSo).length;
  expect(count(({ error }) => error)).toBe(0);
  expect(
    count(({ confidence, poorLight }) => confidence >= 60 && !poorLight),
  ).toBeGreaterThanOrEqual(0.9 * results.length);
  for (const season of ["spring", "summer", "autumn", "winter"]) {
    expect(count(result => result.season === season)).toBeGreaterThan(0);
    expect(count(result => result.season === season)).toBeLessThanOrEqual(results.length / 2);
  }
});
