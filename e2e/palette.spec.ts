import { readFileSync } from "node:fs";
import { deltaE } from "../domain/color/convert";
import { drawnPortrait } from "./support/drawnPortrait";
import { expect, test } from "./support/fixtures";

test("someone typed by a consultant gets a palette with no photo and nothing invented", async ({
  app,
  page,
}) => {
  await app.firstRun();
  await app.tap("I know my season");
  await app.field("Your season").fill("clear winter");
  await app.tap("Use Bright Winter");
  await expect(app.heading("Bright Winter")).toBeVisible();
  await app.tap("Why this season");
  await expect(app.text("Your choice")).toBeVisible();
  await expect(page.getByRole("img", { name: /confidence|^Skin/ })).toHaveCount(0);
  expect(await app.saved("analyses")).toMatchObject([
    { source: "user", confidence: null, skinHex: null },
  ]);
});

test("with deep skin and covered hair, the brows stand in and the hair can be named", async ({
  app,
  draw,
}) => {
  await app.firstRun();
  await app.choose(
    "Choose photo",
    await draw(
      drawnPortrait(
        { skinHex: "#6E4526", eyeHex: "#3A2418", hairHex: "#1E1714" },
        { scarf: "#2C7F8C" },
      ),
    ),
  );
  await expect(app.text(/so we used your eyebrows/)).toBeVisible();
  await expect(app.heading("Autumn")).toBeVisible();
  await expect(app.text("Low confidence — try daylight")).toBeHidden();
  await app.tap("That's not my natural hair color");
  await app.radio("Golden blond").click();
  await expect(app.heading("Spring")).toBeVisible();
  await app.tap("View palette");
  await expect(app.button(/^Coral, /)).toBeVisible();
});

test("the runner-up can be tried on and chosen", async ({ app }) => {
  await app.openUsed();
  const [{ runnerUp, skinHex }] = await app.saved("analyses");
  await app.tap(`Compare with ${runnerUp.subtype}`);
  await app.tap("Next color");
  await expect(app.text("2 of 14")).toBeVisible();
  await app.tap(`Switch to ${runnerUp.subtype}`);
  await expect(app.heading(runnerUp.subtype)).toBeVisible();
  await expect(app.button("Compare with True Autumn")).toBeVisible();
  await expect
    .poll(() => app.saved("analyses"))
    .toMatchObject([{ source: "device" }, { source: "user", confidence: null, skinHex }]);
});

test("in a shop, a sweater's photo is judged once its label is tapped as white", async ({
  app,
  page,
  draw,
}) => {
  // Olive #6F7228 and white paper, both under a dim, warm lamp.
  const photo =
    await draw(`<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" style="display:block">
    <rect width="800" height="600" fill="#626018"/><rect x="600" width="200" height="600" fill="#D8CDB0"/></svg>`);
  await app.openUsed();
  await app.tap("Is this my color?");
  await app.choose("Choose photo", photo);
  await app.radio("Tap a white").click();
  await page.getByRole("img", { name: /^Your photo/ }).click({ position: { x: 320, y: 100 } });
  await expect(app.text(/The light is corrected/)).toBeVisible();
  await expect(app.heading("Great on you")).toBeVisible();
  expect(deltaE(await app.text(/^#[0-9A-F]{6}$/).textContent(), "#6F7228")).toBeLessThan(3);
  expect(await app.photosHeld()).toBe(0);
});

test("the wheel and a typed hex are judged too, and the better color can be shopped", async ({
  app,
  page,
}) => {
  await app.openUsed();
  await app.tap("Is this my color?");
  await app.radio("Wheel").click();
  await expect(app.heading("Great on you")).toBeVisible();
  await page
    .getByRole("img", { name: /^Color wheel/ })
    .click({ position: { x: 150, y: 180 }, delay: 100 });
  await expect(app.heading("Better away from your face")).toBeVisible();
  await app.radio("Hex").click();
  await app.field("Hex color").fill("ff2d9z");
  await expect(app.text(/Type six hex digits/)).toBeVisible();
  await app.field("Hex color").fill(" ff2d95");
  await expect(
    app.text(/^It is (cooler and brighter|brighter and cooler) than your colors/),
  ).toBeVisible();
  await app.tap("Shop Coral");
  await expect(app.field("Search words")).toHaveValue("coral top");
});

test("a shade can be held to the fabric, and the swatch moves by swipe and button", async ({
  app,
  page,
}) => {
  await app.openUsed();
  await app.tap(/^Rust, /);
  await page.getByRole("radiogroup", { name: "Shades" }).getByRole("radio").last().click();
  await app.button("Hold it to the fabric").first().click();
  await expect(app.text("1 of 29")).toBeVisible();
  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(80, 300, { steps: 5 });
  await page.mouse.up();
  await expect(app.heading("Rust")).toBeVisible();
  await app.tap("Next color");
  await expect(app.heading("Dark Orange")).toBeVisible();
});

test("the palette is shared as a picture and as text", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.openUsed();
  await app.tap("Share palette");
  const picture = readFileSync(await app.download("Share as a picture"));
  expect([picture.toString("latin1", 1, 4), picture.readUInt32BE(16)]).toEqual(["PNG", 1050]);
  expect(picture.length).toBeGreaterThan(30_000);
  await app.tap("Copy as text");
  await expect(app.toast("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^True Autumn\n\nPrimary\nRust #[0-9A-F]{6}\n/,
  );
});
