import type * as z from "zod";

/** An answer that is safe to send and to log: a status and a fixed word, nothing from the request. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    reason: string,
  ) {
    super(reason);
  }
}

export function parseBody<Schema extends z.ZodType>(
  schema: Schema,
  body: unknown,
): z.infer<Schema> {
  const parsed = schema.safeParse(body);
  if (!parsed.success) {
    throw new Refusal(400, "bad_request");
  }
  return parsed.data;
}
