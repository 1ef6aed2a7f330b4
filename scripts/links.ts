import { mkdirSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { REGIONS, regionOf } from "../domain/shop/regions";
import { linkSheet } from "./linkSheet";
import { paletteLinks } from "./paletteLinks";
import { printLine } from "./printLine";

const { values } = parseArgs({
  options: {
    region: { type: "string", default: "US" },
    vegan: { type: "boolean", default: false },
    html: { type: "boolean", default: false },
  },
});
const region = regionOf(values.region);

if (values.html) {
  mkdirSync("dist", { recursive: true });
  writeFileSync("dist/links.html", linkSheet());
  printLine({ file: "dist/links.html" });
} else if (region) {
  paletteLinks({ region, department: "both", veganOnly: values.vegan }).forEach(printLine);
} else {
  console.error(`--region takes one of ${REGIONS.join(", ")}.`);
  process.exitCode = 2;
}
