import fc from "fast-check";
import { SUBTYPES } from "../../domain/model/seasons";
import { makePalette } from "../../domain/palette/makePalette";

export const anyHex = fc
  .nat(0xffffff)
  .map(value => `#${value.toString(16).padStart(6, "0").toUpperCase()}`);
export const anyColoring = fc.record({ skinHex: anyHex, eyeHex: anyHex, hairHex: anyHex });
export const anyPalette = fc
  .tuple(fc.constantFrom(...SUBTYPES), fc.nat(1000))
  .map(([subtype, tenths]) => makePalette(subtype, tenths / 10));
