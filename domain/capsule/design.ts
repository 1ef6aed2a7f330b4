import type { Category } from "../model/categories";
import type { Interest } from "../model/profile";
import type { Material } from "./materials";

/** A garment without its color. The noun is the word to search for, in US English. */
export type Design = [
  name: string,
  noun: string,
  material: Material,
  occasions: Interest[],
  only?: "women" | "men",
];

export type DesignTable = Record<Category, Design[]>;
