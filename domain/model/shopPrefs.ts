import { z } from "zod";

export const shopPrefsSchema = z.object({
  /** An ISO 3166 code, or null to follow the device's locale. */
  country: z.string().length(2).nullable(),
});

export type ShopPrefs = z.infer<typeof shopPrefsSchema>;

export const DEFAULT_SHOP_PREFS: ShopPrefs = { country: null };
