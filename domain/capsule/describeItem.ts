import { message } from "../message";
import type { Message } from "../message";
import type { CapsuleItem } from "../model/capsuleItem";
import type { Category } from "../model/categories";
import type { Department } from "../model/profile";

/** A piece's category and material. For a vegan, an animal material is called out. */
export function describeItem(
  { category, noun, material, vegan }: CapsuleItem,
  veganOnly: boolean,
): Message {
  const kind = message(noun === "suit" ? "common.suit" : `common.category.${category}`);
  if (material === null) {
    return message("capsule.line.own", { kind });
  }
  return message(veganOnly && !vegan ? "capsule.line.notVegan" : "capsule.line.suggested", {
    kind,
    material,
  });
}

/** In menswear the dress category holds suits. */
export function categoryName(category: Category, department: Department): Message {
  return message(
    category === "dress" && department === "men" ? "common.suit" : `common.category.${category}`,
  );
}
