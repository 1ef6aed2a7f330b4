import { occasionsOf } from "../capsule/chooseDesigns";
import type { CapsuleItem } from "../model/capsuleItem";
import type { Category } from "../model/categories";
import type { IdeasCache } from "../model/ideas";
import type { Interest } from "../model/profile";
import { minBy } from "../numbers";

export const MIN_OUTFITS = 3;
const MAX_OUTFITS = 5;
const USUAL_OCCASIONS: Interest[] = ["casual", "work", "evening", "travel"];
const STATUS_APPEAL = { owned: 5, wishlist: 1, unset: 0, skipped: 0 };

export interface Outfit {
  occasion: Interest;
  /** The piece nearest the face comes first. */
  items: CapsuleItem[];
}

/** Up to five different, complete outfits: a top and a bottom or a dress, and shoes. */
export function makeOutfits(
  capsule: readonly CapsuleItem[],
  interests: readonly Interest[],
  random: () => number,
): Outfit[] {
  const usable = capsule.filter(({ status }) => status !== "skipped");
  const occasions = [...new Set([...interests, ...USUAL_OCCASIONS])];
  const uses = new Map<CapsuleItem, number>();
  const outfits = new Map<string, Outfit>();

  for (let round = 0; round < 4 * MAX_OUTFITS && outfits.size < MAX_OUTFITS; round++) {
    const occasion = occasions[outfits.size % occasions.length];
    const items: CapsuleItem[] = [];
    const add = (...categories: Category[]): CapsuleItem | undefined => {
      const options = usable.filter(item => categories.includes(item.category));
      // The first piece sets the look, so it is the one that must not repeat.
      const weariness = items.length === 0 ? 6 : 1;
      const cost = (item: CapsuleItem): number =>
        (uses.get(item) ?? 0) * weariness +
        (items[items.length - 1]?.colorName === item.colorName ? 1.5 : 0) -
        (occasionsOf(item.design).includes(occasion) ? 3 : 0) -
        STATUS_APPEAL[item.status] -
        random() * 1.5;
      const best = options.length > 0 ? minBy(options, cost) : undefined;
      if (best) {
        items.push(best);
        uses.set(best, (uses.get(best) ?? 0) + 1);
      }
      return best;
    };

    const first = add("top", "dress");
    const isSuit = first?.noun === "suit";
    const isDressed = first?.category === "top" ? add("bottom") : isSuit ? add("top") : first;
    const key = items.map(({ id }) => id).join();
    if (isDressed && !outfits.has(key) && add("shoes")) {
      if (!isSuit) {
        add("outerwear");
      }
      add("accessory");
      outfits.set(key, { occasion, items });
    }
  }
  return [...outfits.values()];
}

/** Drops outfits that hold a skipped or missing piece. What needs no change keeps its identity. */
export function pruneOutfits(ideas: IdeasCache[], items: readonly CapsuleItem[]): IdeasCache[] {
  const usable = new Set(items.filter(({ status }) => status !== "skipped").map(({ id }) => id));
  const pruned = ideas.map(cache => {
    const outfits = cache.outfits.filter(({ itemIds }) => itemIds.every(id => usable.has(id)));
    return outfits.length === cache.outfits.length ? cache : { ...cache, outfits };
  });
  return pruned.every((cache, i) => cache === ideas[i]) ? ideas : pruned;
}
