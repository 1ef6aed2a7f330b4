import { readFileSync } from "node:fs";
import { expect, test } from "./support/fixtures";

test("Regenerate and a new size ask first when they would drop marks", async ({ app, page }) => {
  await app.openUsed();
  await app.tab("Capsule");
  await page
    .getByRole("radiogroup", { name: /^Status of/ })
    .first()
    .getByRole("radio", { name: "Wishlist" })
    .click();
  await app.tap("Regenerate");
  await expect(app.text("1 piece with a Wishlist mark or a note will be dropped.")).toBeVisible();
  await app.answer("Cancel");
  expect((await app.saved("items"))[0].status).toBe("wishlist");
  await app.tab("Settings");
  await app.tap("Preferences");
  await app.radio("40").click();
  await app.tap("Save");
  await app.answer("Change size");
  await app.tab("Capsule");
  await expect(app.text("Owned 0 of 40")).toBeVisible();
});

test("an item's draft, notes and photo are kept, and survive a backup into an emptied app", async ({
  app,
  page,
  selfie,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.openUsed();
  await app.tab("Capsule");
  await app.tap("Add own item");
  await app.field("Name").fill("  Gran's <b>cardigan</b> 😀 ");
  await app.tap("Back");
  await app.tap("Add own item");
  await app.radio("Rust").click();
  await app.choose("Choose photo", selfie);
  await expect(app.button("Remove photo")).toBeVisible();
  await app.tap("Save");
  await app.tap("Gran's <b>cardigan</b> 😀");
  await app.field("Notes").fill("Hand wash");
  await app.field("Notes").fill("x".repeat(501));
  await expect(app.text(/up to 500 characters/)).toBeVisible();
  await app.tap("Back");
  await app.answer("Leave");

  await app.tab("Settings");
  const backup = readFileSync(await app.download("Back up to a file"), "utf8");
  await app.tap("Delete all data");
  await app.answer("Delete everything");
  await app.tap("Continue as guest");
  await app.tap("Save");
  await app.tap("Close");
  await app.tab("Settings");
  const restore = text =>
    app.choose("Restore from a file", {
      name: "backup.json",
      mimeType: "application/json",
      buffer: Buffer.from(text),
    });
  await restore(backup.slice(0, 5000));
  await expect(app.toast("cut off")).toBeVisible();
  await restore(`\ufeff${backup.replaceAll("\n", "\r\n")}`);
  await app.answer("Replace");
  await expect(app.toast("Backup restored")).toBeVisible();
  await app.tab("Capsule");
  await app.tap(/^Gran's/);
  await expect(app.field("Notes")).toHaveValue("Hand wash");
  await expect(page.getByRole("img", { name: /^Photo of/ }).first()).toBeVisible();
  await app.tap("Delete");
  await app.answer("Delete");
  await expect(app.text("Owned 0 of 20")).toBeVisible();
});

test("History opens a read-only result, switches the palette, and deletes by swipe", async ({
  app,
  page,
}) => {
  await app.openUsed({ analyses: 2, ownItems: 1 });
  await app.tab("History");
  await app.tap(/^\w+ Summer, /);
  await expect(app.button("Retake")).toBeHidden();
  await app.tap("Set as active");
  await app.tap("View palette");
  await expect(app.heading(/Summer$/)).toBeVisible();
  await app.tab("History");
  const row = await app.button(/^\w+ Summer, /).boundingBox();
  await page.mouse.move(row.x + row.width - 20, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 40, row.y + 20, { steps: 12 });
  await page.mouse.up();
  await app.answer("Delete");
  await expect(app.text("1 analysis")).toBeVisible();
  await app.tab("Palette");
  await expect(app.heading("True Autumn")).toBeVisible();
  await app.tab("Capsule");
  await expect(app.text("Owned 1 of 21")).toBeVisible();
});

test("long lists draw only what is near the screen", async ({ app, page }) => {
  await app.openUsed({ analyses: 200, ownItems: 380 });
  await app.tab("Capsule");
  await expect(app.text("Owned 380 of 400")).toBeVisible();
  await app.tab("History");
  await expect(app.text("200 analyses")).toBeVisible();
  expect(await app.button(/^Delete /).count()).toBeLessThan(40);
  expect(await page.getByRole("radiogroup", { includeHidden: true }).count()).toBeLessThan(80);
});
