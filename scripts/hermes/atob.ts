import { toByteArray } from "base64-js";

/** The app's Hermes has this built in; the older VM that runs here does not. */
export function atob(base64: string): string {
  return String.fromCharCode(...toByteArray(base64));
}
