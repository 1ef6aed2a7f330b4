import { expect } from "@playwright/test";
import { LANDSCAPE } from "./drawnPortrait";

/** Walks every screen as a guest with AI off, and calls `at` with a name on each. */
export async function tour({ app, page, draw, selfie, dimSelfie }, at) {
  const stop = async (name, proof) => {
    await expect(proof).toBeVisible();
    await at(name);
  };
  const closeSheet = () => app.answer("Close");

  await page.goto(app.url);
  await stop("welcome", app.button("Continue as guest"));
  await app.tap("Continue as guest");
  await app.checkbox("Work").click();
  await app.toggle("Vegan only").click();
  await stop("preferences", app.button("Save"));
  await app.tap("Save");
  await stop("capture", app.button("Take selfie"));
  await app.tap("Close");
  for (const tab of ["Palette", "Capsule", "Ideas", "History"]) {
    await app.tab(tab);
    await stop(`empty-${tab.toLowerCase()}`, app.button("Start analysis"));
  }
  await app.tab("Settings");
  await stop("settings", app.text("Guest"));
  await app.toggle("Allow AI analysis").click();
  await app.tap("What leaves this device");
  await stop("privacy", app.heading("Your selfie"));
  await app.tap("Back");
  await app.tap("My shops");
  await app.checkbox("Pin Target").click();
  await stop("my-shops", app.button("Add a shop"));
  await app.tap("Add a shop");
  await app.field("Address").fill("https://shop.example/find?q=blue+shirt&utm_source=mail");
  await app.field("You searched for").fill("blue shirt");
  await stop("add-shop", app.field("Shop name"));
  await app.tap("Save shop");
  await expect(app.heading("My shops")).toBeVisible();
  await app.tap("Back");

  await app.tab("Palette");
  await app.tap("I know my season");
  await app.field("Your season").fill("summer");
  await app.radio("Soft Summer").click();
  await stop("choose-season", app.button("Use Soft Summer"));
  await app.tap("Use Soft Summer");
  await app.tap("New analysis");
  await app.choose("Choose photo", await draw(LANDSCAPE));
  await stop("capture-failed", page.getByRole("status").filter({ hasText: "No face found" }));
  await app.choose("Choose photo", dimSelfie);
  await stop("result-dim", app.text("Low confidence — try daylight"));
  await app.tap("Retake");
  await app.choose("Choose photo", selfie);
  await stop("result", app.button("View palette"));
  await app.tap("That's not my natural hair color");
  await app.radio("Black").scrollIntoViewIfNeeded();
  await stop("result-hair", app.radio("Red"));
  await app.tap(/^Compare with/);
  await stop("compare", app.button(/^Switch to/));
  await app.tap("Back");
  await app.tap("Build capsule");
  await page.getByRole("radio", { name: "Owned" }).nth(1).click();
  await stop("capsule", app.text("Owned 1 of 20"));

  await app.tap("Add own item");
  await app.tap("Save");
  await stop("add-item", app.text("Give the item a name."));
  await app.field("Name").fill("The long navy blazer from the market, with the brass buttons");
  await app.field("Hex color").fill("1f2a44");
  await app.choose("Choose photo", await draw(LANDSCAPE));
  await expect(app.button("Remove photo")).toBeVisible();
  await app.tap("Save");
  await app.tap(/^The long navy blazer/);
  await stop("item", page.getByRole("img", { name: /^Photo of/ }).first());
  await app.tap("Back");

  await app.tab("Palette");
  await stop("palette", app.button("Primary"));
  await app.tap(/^Teal, /);
  await stop("color", app.button("Shop this color"));
  await app.button(/To stand out/).scrollIntoViewIfNeeded();
  await stop("color-pairs", app.heading("Pairs with"));
  await app.tap("Shop this color");
  await stop("shop", app.link("Search Target"));
  await closeSheet();
  await app.tap("Back");
  for (const fold of [
    "Primary",
    "Accent",
    "Neutral",
    "Metals",
    "Your white and your dark",
    "Keep away from your face",
    "More colors",
  ]) {
    await app.tap(fold);
  }
  await stop("palette-more", app.button(/^Moss, /));
  await app.tap("More colors");
  await stop("palette-extras", app.button(/Best white/));
  await app.tap("Hold it to the fabric");
  await stop("fabric", app.button("Next color"));
  await app.tap("Close");
  await app.tap("Share palette");
  await stop("share", app.button("Copy as text"));
  await app.tap("Back");
  await app.tap("Is this my color?");
  await stop("check", app.button("Take photo"));
  await app.choose("Choose photo", await draw(LANDSCAPE));
  await stop("check-photo", app.radio("Tap a white"));
  await app.radio("Wheel").click();
  await stop("check-wheel", page.getByRole("img", { name: /^Color wheel/ }));
  await app.radio("Hex").click();
  await app.field("Hex color").fill("#ff2d95");
  await stop("check-hex", app.heading("Better away from your face"));
  await app.tap("Back");

  await app.tab("Ideas");
  await stop("ideas", app.button("Makeup shades"));
  await app.tap("Makeup shades");
  await app.tap("Hair shades");
  await stop("ideas-outfits", app.heading(/^Work, in/).first());
  await app.tab("History");
  await stop("history", app.text("Active"));
  await app.tab("Settings");
  await app.tap("Delete all data");
  await stop("dialog", app.button("Delete everything"));
  await app.answer("Cancel");
}
