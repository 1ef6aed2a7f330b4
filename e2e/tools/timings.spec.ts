import { median, rounded } from "../../scripts/bench/numbers";
import { test } from "../support/fixtures";

const SIZES = { usual: { analyses: 20, ownItems: 0 }, tenTimes: { analyses: 200, ownItems: 360 } };
const ROUNDS = 7;

/** Milliseconds from the next click until the frame after `selector` matches. */
function watch(selector) {
  window.timing = new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error(`Never saw ${selector}`)), 10_000);
    let start;
    const poll = () => (document.querySelector(selector) ? done() : setTimeout(poll));
    const done = () =>
      requestAnimationFrame(() => setTimeout(() => resolve(performance.now() - start)));
    const begin = () => {
      start = performance.now();
      setTimeout(poll);
    };
    addEventListener("click", begin, { capture: true, once: true });
  });
}

test("times each feature at the usual size and ten times it", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.addInitScript(() => {
    const watcher = new MutationObserver(
      () =>
        document.querySelector("[aria-label=Primary]") && (window.readyAt ??= performance.now()),
    );
    watcher.observe(document, { childList: true, subtree: true });
  });
  const times = {};
  for (let round = 0; round < ROUNDS; round++) {
    for (const [size, options] of Object.entries(SIZES)) {
      const note = (feature, ms) => (times[feature] ??= { usual: [], tenTimes: [] })[size].push(ms);
      const time = async (feature, selector, act) => {
        await page.waitForTimeout(300);
        await page.evaluate(watch, selector);
        await act();
        note(feature, await page.evaluate(() => window.timing));
      };
      const label = text => `[aria-label^="${text}"]`;

      await app.openUsed({ ...options, preferences: { capsuleSize: 40 } });
      await app.button("Primary").waitFor();
      note("Start-up", await page.evaluate(() => window.readyAt));
      await time("Open Capsule", label("Status of"), () => app.tab("Capsule"));
      await time(
        "Mark an item",
        `${label("Status of")} [aria-label=Wishlist][aria-checked=true]`,
        () => app.radio("Wishlist").nth(1).click(),
      );
      await app.radio("Wishlist").nth(1).click();
      await time("Regenerate", "body", () => app.tap("Regenerate"));
      await time("Open Ideas", label("Makeup shades"), () => app.tab("Ideas"));
      await time("Open History", label("Set as active"), () => app.tab("History"));
      await time("Open Settings", label("Back up"), () => app.tab("Settings"));
      let backup;
      await time(
        "Back up",
        "[role=alert]",
        async () => (backup = await app.download("Back up to a file")),
      );
      await app.choose("Restore from a file", backup);
      await page.getByRole("alert").waitFor({ state: "detached" });
      await time("Restore", "[role=alert]", () => app.answer("Replace"));
      await time("Open Palette", "body", () => app.tab("Palette"));
      await time("Open a color", label("Shop this color"), () => app.tap(/^Rust, /));
      await time("Open the Shop sheet", label("Search Nordstrom"), () =>
        app.tap("Shop this color"),
      );
    }
  }
  console.table(
    Object.entries(times).map(([feature, { usual, tenTimes }]) => ({
      feature,
      usualMs: Math.round(median(usual)),
      tenTimesMs: Math.round(median(tenTimes)),
      ratio: rounded(median(tenTimes) / median(usual)),
    })),
  );
});
