import * as z from "zod";

const list = z.string().transform(text =>
  text
    .split(",")
    .map(part => part.trim())
    .filter(Boolean),
);
const count = z.coerce.number().int().min(1);
const webUrl = z.url({ protocol: /^https?$/ });

const settingsSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65535).default(8080),
    TRUST_PROXY: list.default([]),
    SESSION_SECRET: z.string().min(32).optional(),
    APPLE_AUDIENCES: list.default([]),
    GOOGLE_AUDIENCES: list.default([]),
    APPLE_KEYS_URL: webUrl.default("https://appleid.apple.com/auth/keys"),
    GOOGLE_KEYS_URL: webUrl.default("https://www.googleapis.com/oauth2/v3/certs"),
    AI_BASE_URL: webUrl.regex(/\/v1\/?$/, "must end in /v1").optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    AI_PROVIDER: z.string().max(200).optional(),
    AI_TOKEN_FIELD: z.enum(["max_tokens", "max_completion_tokens"]).default("max_tokens"),
    AI_MAX_TOKENS: count.default(1000),
    AI_TIMEOUT_MS: count.default(17_000),
    RATE_LIMIT_PER_MINUTE: count.default(10),
    DAILY_CAP: count.default(1000),
    REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  })
  .refine(
    env => env.SESSION_SECRET || env.APPLE_AUDIENCES.length + env.GOOGLE_AUDIENCES.length === 0,
    {
      path: ["SESSION_SECRET"],
      message: "is needed once an audience is set",
    },
  )
  .refine(env => Boolean(env.AI_BASE_URL) === Boolean(env.AI_MODEL), {
    path: ["AI_MODEL"],
    message: "and AI_BASE_URL go together",
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each wrong setting. An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join("\n"),
    );
  }
  return parsed.data;
}
