import type { Category } from "../model/categories";
import type { Interest, Preferences, Style } from "../model/profile";
import { minBy } from "../numbers";
import type { Design, DesignTable } from "./design";
import { BASICS } from "./designs/basics";
import { CLASSIC } from "./designs/classic";
import { EDGY } from "./designs/edgy";
import { MINIMAL } from "./designs/minimal";
import { RELAXED } from "./designs/relaxed";
import { ROMANTIC } from "./designs/romantic";

const BY_STYLE: Record<Style, DesignTable> = {
  classic: CLASSIC,
  relaxed: RELAXED,
  edgy: EDGY,
  romantic: ROMANTIC,
  minimal: MINIMAL,
};

const OCCASIONS = new Map(
  [BASICS, ...Object.values(BY_STYLE)]
    .flatMap(table => Object.values(table).flat())
    .map(([name, , , occasions]) => [name, occasions]),
);

export function occasionsOf(design: string | null): Interest[] {
  return OCCASIONS.get(design ?? "") ?? [];
}

interface Choice {
  category: Category;
  count: number;
  /** Designs that the user owns already. */
  taken: readonly (string | null)[];
  random: () => number;
}

/** The style's own designs lead, interests weight them, and no noun crowds out the others. */
export function chooseDesigns(preferences: Preferences, choice: Choice): Design[] {
  const { style, department, interests } = preferences;
  const { category, count, taken, random } = choice;
  const appeal = ([, , , occasions]: Design): number => {
    const met = occasions.filter(occasion => interests.includes(occasion)).length;
    const isSportswear = occasions.length === 1 && occasions[0] === "active";
    return Math.min(met, 2) * 1.1 + (isSportswear ? (met ? 2 : -2) : 0) + random() * 2;
  };
  let pool = [
    ...BY_STYLE[style][category].map(design => ({ design, score: 2 + appeal(design) })),
    ...BASICS[category].map(design => ({ design, score: appeal(design) })),
  ].filter(
    ({ design: [name, , , , only] }) =>
      !taken.includes(name) && (!only || department === "both" || only === department),
  );
  const chosen: Design[] = [];
  while (chosen.length < count && pool.length > 0) {
    const best = minBy(
      pool,
      ({ design, score }) => 1.2 * chosen.filter(other => other[1] === design[1]).length - score,
    );
    chosen.push(best.design);
    pool = pool.filter(entry => entry !== best);
  }
  return chosen;
}
