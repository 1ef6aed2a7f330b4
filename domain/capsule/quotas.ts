import type { Category } from "../model/categories";
import type { Group } from "../model/paletteColor";
import { minBy } from "../numbers";

export const CATEGORY_PERCENT: Record<Category, number> = {
  top: 30,
  bottom: 20,
  dress: 10,
  outerwear: 15,
  shoes: 15,
  accessory: 10,
};

export const GROUP_PERCENT: Record<Group, number> = { neutral: 60, primary: 30, accent: 10 };

/**
 * How many of each kind to add so that, with those kept, there are `size` in the given shares.
 * Each goes to the kind furthest below its share, ties to the first: the largest remainder method.
 */
export function quotas<Kind extends string>(
  percent: Record<Kind, number>,
  size: number,
  kept: readonly (Kind | null)[],
): Record<Kind, number> {
  const kinds = Object.keys(percent) as Kind[];
  const added = Object.fromEntries(kinds.map(kind => [kind, 0])) as Record<Kind, number>;
  const had = kinds.map(kind => kept.filter(other => other === kind).length);
  for (let total = kept.length; total < size; total++) {
    added[minBy(kinds, (kind, i) => 100 * (had[i] + added[kind]) - percent[kind] * size)]++;
  }
  return added;
}
