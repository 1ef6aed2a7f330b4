import * as z from "zod";
import { CATEGORIES } from "../model/categories";
import { DEPARTMENTS } from "../model/profile";
import { SPACE_STYLES, urlTemplateSchema } from "../model/shopPrefs";
import { REGIONS } from "./regions";
import data from "./retailerList.json";

const parameter = z.string().regex(/^[\w%]+=[\w:-]*$/);

const siteSchema = z.strictObject({
  region: z.enum(REGIONS),
  /** How well the address is attested; see docs/shops.md. */
  grade: z.enum(["A", "B", "C"]),
  searchUrlTemplate: urlTemplateSchema,
  womenUrlTemplate: urlTemplateSchema.optional(),
  departmentFilter: z.partialRecord(z.enum(DEPARTMENTS), parameter).optional(),
  colorFilter: z
    .strictObject({ prefix: parameter, values: z.record(z.string(), z.string().regex(/^\w+$/)) })
    .optional(),
});

export const retailersSchema = z.array(
  z.strictObject({
    id: z.string(),
    name: z.string(),
    kind: z.enum(["new", "secondhand", "marketplace", "beauty"]),
    categories: z.array(z.enum([...CATEGORIES, "makeup"])).min(1),
    spaceAs: z.enum(SPACE_STYLES).optional(),
    womenOnly: z.literal(true).optional(),
    /** The site that serves countries which have none of their own. */
    international: z.enum(REGIONS).optional(),
    sites: z.array(siteSchema).min(1),
  }),
);

export type Retailer = z.infer<typeof retailersSchema>[number];
export type Site = z.infer<typeof siteSchema>;

/** A test holds the file to the schema, so no phone spends its start-up on that. */
export const RETAILERS = data as Retailer[];
