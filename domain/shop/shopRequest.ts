import type { ShopCategory } from "../model/categories";
import type { NamedColor } from "../model/paletteColor";

/** What the Shop sheet is opened with. */
export interface ShopRequest {
  color: NamedColor;
  /** Left out, the sheet picks a category that suits the color. */
  category?: ShopCategory;
  /** A garment or makeup noun in US English, such as "sweater" or "lipstick". */
  noun?: string;
}
