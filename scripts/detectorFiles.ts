import { join } from "node:path";

const MODULES = join(__dirname, "..", "node_modules");

const inFolder = (folder: string, names: string[]): [string, string][] =>
  names.map(name => [`detector/${name}`, join(MODULES, folder, name)]);

/** The browser's face detector loads these from our own server: served path, then source file. */
export const DETECTOR_FILES = new Map([
  ...inFolder("@vladmandic/human/models", [
    "blazeface.json",
    "blazeface.bin",
    "facemesh.json",
    "facemesh.bin",
  ]),
  ...inFolder("@tensorflow/tfjs-backend-wasm/dist", [
    "tfjs-backend-wasm.wasm",
    "tfjs-backend-wasm-simd.wasm",
  ]),
]);
