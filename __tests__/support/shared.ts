import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

const SHARED = join(__dirname, "../../../shared");

/** For tests on the reference data, which is not part of the repository. */
export const testWithShared = (name, run) => {
  if (!existsSync(SHARED)) {
    console.warn(`Skipped, since ../shared is not here: ${name}`);
  }
  (existsSync(SHARED) ? test : test.skip)(name, run);
};

/** The rows of a tab-separated file, less its first line. */
export const sharedTable = path =>
  readFileSync(join(SHARED, path), "utf8")
    .split("\n")
    .slice(1)
    .filter(Boolean)
    .map(line => line.split("\t"));
