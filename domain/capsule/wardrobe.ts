import type { CapsuleItem } from "../model/capsuleItem";
import { CATEGORIES } from "../model/categories";
import { veganFor } from "./materials";
import type { Material } from "./materials";

/** The `analysisId` of a piece that belongs to no one analysis, and so shows with all of them. */
export const NO_ANALYSIS = "none";

/** No new, switched or deleted analysis, and no Regenerate, takes such a piece away. */
export function isUsersOwn(item: CapsuleItem): boolean {
  return item.origin === "user" || item.status === "owned";
}

export function isInCapsule(item: CapsuleItem, activeId: string | null): boolean {
  return isUsersOwn(item) || item.analysisId === activeId || item.analysisId === NO_ANALYSIS;
}

export function progressOf(capsule: readonly CapsuleItem[]): { owned: number; of: number } {
  return {
    owned: capsule.filter(({ status }) => status === "owned").length,
    of: capsule.filter(({ status }) => status !== "skipped").length,
  };
}

/** How many pieces with a Wishlist mark or a note a Regenerate would drop. */
export function marksAtRisk(capsule: readonly CapsuleItem[]): number {
  return capsule.filter(
    item => !isUsersOwn(item) && (item.status === "wishlist" || item.notes !== ""),
  ).length;
}

/** The user's own pieces, newest first, and then the suggestions by category. */
export function inDisplayOrder(capsule: readonly CapsuleItem[]): CapsuleItem[] {
  return [
    ...capsule.filter(({ origin }) => origin === "user").reverse(),
    ...CATEGORIES.flatMap(category =>
      capsule.filter(item => item.origin !== "user" && item.category === category),
    ),
  ];
}

/** A suggestion in a vegan material. What the user owns is what it is. */
export function madeVegan(item: CapsuleItem): CapsuleItem {
  return item.vegan || isUsersOwn(item)
    ? item
    : { ...item, vegan: true, material: veganFor(item.material as Material) };
}
