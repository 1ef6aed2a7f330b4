import * as z from "zod";
import { typedHexSchema } from "../model/fields";
import { SEASONS, UNDERTONES } from "../model/seasons";

export const aiResultSchema = z.object({
  season: z.enum(SEASONS),
  confidence: z.int().min(0).max(100),
  undertone: z.enum(UNDERTONES),
  skinHex: typedHexSchema,
  eyeHex: typedHexSchema,
  hairHex: typedHexSchema,
  reasoning: z.array(z.string().trim().min(1).max(500)).min(1).max(10),
});

export type AiResult = z.infer<typeof aiResultSchema>;
