import type { BasicColor } from "../color/colorWords";
import type { ShopCategory } from "../model/categories";
import { codePoints } from "../model/fields";
import type { Department } from "../model/profile";
import type { Shop } from "./listShops";

export const MAX_QUERY = 500;

/** Single-spaced, and without half an emoji, on which `encodeURIComponent` throws. */
export function tidyQuery(typed: string): string {
  return Array.from(typed)
    .filter(character => !/^[\ud800-\udfff]$/.test(character))
    .map(character => (character < " " ? " " : character))
    .join("")
    .replace(/\s+/g, " ")
    .trim();
}

/** Dots alone would be read as a path's "this folder" or "one up", encoded or not. */
function isSearchable(typed: string): boolean {
  return /[^.\s]/.test(tidyQuery(typed));
}

export function queryProblem(typed: string): "empty" | "tooLong" | null {
  return !isSearchable(typed) ? "empty" : codePoints(typed) > MAX_QUERY ? "tooLong" : null;
}

export function fillTemplate(
  { searchUrlTemplate, spaceAs = "%20" }: Pick<Shop, "searchUrlTemplate" | "spaceAs">,
  typed: string,
): string {
  const query = (isSearchable(typed) ? tidyQuery(typed) : "")
    .split(" ")
    .map(encodeURIComponent)
    .join(spaceAs)
    .replace(/[!'()*]/g, mark => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);
  return searchUrlTemplate.split("{query}").join(query);
}

export interface Narrowing {
  category: ShopCategory;
  department: Department;
  color: BasicColor | null;
}

export function searchUrl(shop: Shop, typed: string, narrowing: Narrowing): string {
  const { category, department, color } = narrowing;
  if (category === "makeup") {
    return fillTemplate(shop, typed);
  }
  const searchUrlTemplate =
    (department === "women" && shop.womenUrlTemplate) || shop.searchUrlTemplate;
  const colorValue = color && shop.colorFilter?.values[color];
  const filters = [
    shop.departmentFilter?.[department],
    colorValue && `${shop.colorFilter?.prefix}${colorValue}`,
  ]
    .filter(Boolean)
    .map(filter => `&${filter}`)
    .join("")
    // Two filters that share a parameter, as ASOS's do, are joined by a bar.
    .replace(/^&([^=]+)=(.*)&\1=/, "&$1=$2%7C");
  return fillTemplate({ ...shop, searchUrlTemplate }, typed) + filters;
}

export function homeUrl({ searchUrlTemplate }: Pick<Shop, "searchUrlTemplate">): string {
  return `${searchUrlTemplate.split("/", 3).join("/")}/`;
}

export function hostOf(shop: Pick<Shop, "searchUrlTemplate">): string {
  return shop.searchUrlTemplate.split("/")[2].replace(/^www\d?\./, "");
}
