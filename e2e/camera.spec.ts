import { launchOptions } from "../scripts/chromium";
import { expect, test } from "./support/fixtures";

const options = launchOptions();
test.use({
  permissions: ["camera"],
  launchOptions: { ...options, args: [...options.args, "--use-fake-device-for-media-stream"] },
});

test("Take selfie analyzes the camera's picture, and lets the camera go", async ({ app, page }) => {
  await app.firstRun();
  await app.tap("Take selfie");
  const stream = await page.locator("video").evaluateHandle(video => video.srcObject);
  await app.tap("Take picture");
  // Chromium's test camera shows a pattern.
  await expect(app.toast("No face found")).toBeVisible();
  expect([await stream.evaluate(({ active }) => active), await app.photosHeld()]).toEqual([
    false,
    0,
  ]);
});
