import { expect, needsPhotos, PHOTOS, test } from "./support/fixtures";

async function openSheet(app, options?) {
  await app.openUsed(options);
  await app.tap(/^Rust, /);
  await app.tap("Shop this color");
}
const opened = (app, ...urls) => expect.poll(() => app.outside).toEqual(urls);

test("a new user's real photo becomes a palette that stays, and a link in three taps", async ({
  app,
  page,
}) => {
  needsPhotos();
  await app.firstRun();
  await app.choose("Choose photo", `${PHOTOS}/studio/013-neutral.jpg`);
  await app.tap("View palette");
  await page.reload();
  await expect(app.button(/, #[0-9A-F]{6}, /)).toHaveCount(14);
  await app.tap(/^Emerald, /);
  await app.tap("Shop this color");
  await app.link("Search Nordstrom").click();
  await opened(app, "https://www.nordstrom.com/sr?keyword=emerald%20top");
});

test("the words follow the chips, and can be edited and copied", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openSheet(app, { preferences: { veganOnly: true } });
  const words = app.field("Search words");
  await app.radio("Outerwear").click();
  await expect(words).toHaveValue("rust jacket vegan");
  await app.radio("blazer").click();
  await app.checkbox("By fiber: linen").click();
  await app.checkbox("Any orange").click();
  await expect(words).toHaveValue("orange linen blazer");
  await words.fill(" ");
  await expect(app.link("Search Gap")).toBeDisabled();
  await words.fill("rust & café #1");
  await app.tap("Copy the words and open the home page of Gap");
  await opened(app, "https://www.gap.com/");
  await page.bringToFront();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("rust & café #1");
  await app.link("Search Gap").click();
  await opened(
    app,
    "https://www.gap.com/",
    "https://www.gap.com/browse/search.do?searchText=rust%20%26%20caf%C3%A9%20%231",
  );
});

test("offline, the rows are disabled until the connection returns", async ({ app, context }) => {
  await openSheet(app);
  await context.setOffline(true);
  await expect(app.text(/You are offline/)).toBeVisible();
  await expect(app.link("Search Gap")).toBeDisabled();
  await expect(app.button("Copy the search words")).toBeEnabled();
  await context.setOffline(false);
  await expect(app.link("Search Gap")).toBeEnabled();
});

test("a link that will not open shows a toast above the sheet", async ({ app, page }) => {
  await openSheet(app);
  await page.evaluate(() => (window.open = () => null));
  await app.link("Search Gap").click();
  await expect(page.getByRole("dialog").getByRole("alert")).toHaveText(/could not be opened/);
});

test("a pasted search becomes a shop", async ({ app }) => {
  await openSheet(app);
  await app.tap("Change or add shops");
  await app.tap("Add a shop");
  await app.field("Address").fill("http://shop.example/find?q=blue+shirt");
  await app.field("You searched for").fill("blue shirt");
  await app.tap("Save shop");
  await expect(app.text(/Only secure addresses/)).toBeVisible();
  await app.tap("Back");
  await app.answer("Keep editing");
  await app.field("Address").fill("https://shop.example/find?q=blue+shirt&utm_source=mail&gclid=1");
  await expect(app.text("https://shop.example/find?q=rust+jacket")).toBeVisible();
  await app.tap("Save shop");
  await expect(app.button("Remove shop.example")).toBeVisible();
  await app.tap("Back");
  await app.tap("Shop this color");
  await app.link("Search shop.example").click();
  await opened(app, "https://shop.example/find?q=rust+top");
});

test("a makeup shade opens beauty shops", async ({ app, page }) => {
  await app.openUsed();
  await app.tab("Ideas");
  await app.tap(/^Rust, Lipstick/);
  await page.getByRole("link").first().click();
  await opened(app, "https://www.sephora.com/search?keyword=rust%20lipstick");
});

test.describe("in the United Kingdom", () => {
  test.use({ locale: "en-GB" });
  test("a man shops second-hand in his own words", async ({ app, page }) => {
    await openSheet(app, { preferences: { department: "men" } });
    await app.tap("Change or add shops");
    await expect(app.radio("United Kingdom")).toBeChecked();
    await app.radio("Second-hand").click();
    await app.checkbox("Hide Amazon").click();
    await app.checkbox("Pin Depop").click();
    await app.tap("Back");
    await app.tap("Shop this color");
    await expect(page.getByRole("link")).toHaveText([/Depop/, /Vinted/, /eBay/]);
    await app.radio("jumper").click();
    await app.checkbox("Add “mens”").click();
    await app.link("Search Vinted").click();
    await opened(app, "https://www.vinted.co.uk/catalog?search_text=rust%20mens%20jumper");
  });
});

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" });
  test("the sheet says so, and offers the international shops", async ({ app, page }) => {
    await openSheet(app);
    await expect(app.text(/no local shops/)).toBeVisible();
    await expect(page.getByRole("link")).toHaveCount(4);
  });
});
