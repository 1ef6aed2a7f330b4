import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "../support/fixtures";

const npm = (cwd, ...args) =>
  execFileSync("npm", [...args, "--loglevel=error"], { cwd, encoding: "utf8" }).trim();

const SOURCES = {
  "npm pack": folder =>
    join(folder, npm(".", "pack", "--pack-destination", folder).split("\n").pop()),
  "a git URL": () => `git+file://${process.cwd()}`,
};

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the command turns a photo into a palette and a link`, async ({
    app,
    page,
    context,
    selfie,
  }) => {
    const folder = mkdtempSync(join(tmpdir(), "wardrobe-install-"));
    mkdirSync(join(folder, "node_modules"));
    npm(folder, "install", source(folder));
    const server = spawn(join(folder, "node_modules/.bin/color-analysis-wardrobe"), {
      cwd: folder,
      env: { PATH: process.env.PATH, PORT: "0" },
    });
    try {
      const [url] = /http:\S+/.exec(await once(server.stdout, "data"));
      await context.route(`${url}/**`, route => route.continue());
      expect(await (await fetch(`${url}/health`)).json()).toMatchObject({ status: "ok" });
      await page.goto(url);
      await app.tap("Continue as guest");
      await app.tap("Save");
      await app.choose("Choose photo", selfie);
      await app.tap("View palette");
      await app.tap(/^Rust, /);
      await app.tap("Shop this color");
      await app.link("Search Target").click();
      await expect
        .poll(() => app.outside)
        .toEqual(["https://www.target.com/s?searchTerm=rust%20top"]);
    } finally {
      server.kill();
      rmSync(folder, { recursive: true });
    }
  });
}
