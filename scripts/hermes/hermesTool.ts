import { join } from "node:path";

/** The path of a Hermes program in one of the npm packages that ship it for each system. */
export function hermesTool(folder: string, name: string): string {
  const system =
    process.platform === "darwin" ? "osx" : process.platform === "win32" ? "win64" : "linux64";
  return join(__dirname, "../../node_modules", folder, `${system}-bin`, name);
}
