import * as z from "zod";
import { CATEGORIES } from "../model/categories";
import { codePoints, typedHexSchema } from "../model/fields";

const MAX_NAME = 60;
export const MAX_NOTES = 500;

// Each error is a text key.
export const ownItemSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "capsule.form.nameMissing")
    .refine(name => codePoints(name) <= MAX_NAME, "capsule.form.nameTooLong"),
  category: z.enum(CATEGORIES),
  hex: typedHexSchema,
});

export const notesSchema = z
  .string()
  .trim()
  .refine(notes => codePoints(notes) <= MAX_NOTES, "capsule.item.notesTooLong");

export type OwnItemInput = z.infer<typeof ownItemSchema>;
