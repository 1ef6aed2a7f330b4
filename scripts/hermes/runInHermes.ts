import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";
import { hermesTool } from "./hermesTool";

const NEWER_THAN_THE_VM = [
  "classes",
  "block-scoping",
  "arrow-functions",
  "async-to-generator",
  "unicode-property-regex",
].map(name => `transform-${name}`);

/** Runs a module's exported `run(input)` in the Hermes VM, and returns its result through JSON. */
export function runInHermes<Result>(module: string, input: unknown): Result {
  const { outputFiles } = buildSync({
    stdin: {
      contents: `import { run } from ${JSON.stringify(module)}; print(JSON.stringify(run(INPUT)));`,
      resolveDir: __dirname,
    },
    inject: [join(__dirname, "atob.ts")],
    bundle: true,
    write: false,
    target: "es2019",
  });

  const { code } = transformSync(outputFiles[0].text, {
    babelrc: false,
    configFile: false,
    compact: true,
    presets: [
      ["@babel/preset-env", { targets: "node 10", include: NEWER_THAN_THE_VM, modules: false }],
    ],
  })!;
  const folder = mkdtempSync(join(tmpdir(), "wardrobe-hermes-"));
  try {
    const file = join(folder, "program.js");
    writeFileSync(file, `var INPUT = ${JSON.stringify(input)};\n${code}`);
    const output = execFileSync(hermesTool("hermes-engine-cli", "hermes"), ["-O", "-w", file], {
      maxBuffer: 2 ** 28,
    });
    return JSON.parse(output.toString());
  } finally {
    rmSync(folder, { recursive: true });
  }
}
