import type { FastifyInstance } from "fastify";
import type { AiResult } from "../../domain/api/aiResult";
import { analysisRequestSchema } from "../../domain/api/schemas";
import { askModel } from "../model";
import { parseBody, Refusal } from "../refusal";
import { checkSession } from "../sessions";
import type { Settings } from "../settings";

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_END = Buffer.from([0xff, 0xd9]);

/** The picture as clean base64, whatever line breaks it came with. */
function jpegIn(base64: string): string {
  const bytes = Buffer.from(base64, "base64");
  if (!bytes.subarray(0, 3).equals(JPEG_START) || bytes.lastIndexOf(JPEG_END) < 0) {
    throw new Refusal(400, "not_a_jpeg");
  }
  return bytes.toString("base64");
}

export function analysisRoutes(app: FastifyInstance, settings: Settings): void {
  const dailyCap = app.createRateLimit({
    max: settings.DAILY_CAP,
    timeWindow: "1 day",
    keyGenerator: () => `day:${new Date().toISOString().slice(0, 10)}`,
  });
  const onlyOnce = app.createRateLimit({
    max: 1,
    timeWindow: "1 minute",
    keyGenerator: ({ headers }) => `request:${String(headers["x-request-id"]).slice(0, 64)}`,
  });

  app.post(
    "/analysis/ai",
    { config: { rateLimit: {} } },
    async (request, reply): Promise<AiResult> => {
      const isOver = async (limit: typeof dailyCap): Promise<boolean> => {
        const use = await limit(request);
        return !use.isAllowed && use.isExceeded;
      };
      const cancel = new AbortController();
      reply.raw.once("close", () => cancel.abort());

      await checkSession(request.headers.authorization, settings.SESSION_SECRET);
      const image = jpegIn(parseBody(analysisRequestSchema, request.body).image);
      if (!settings.AI_MODEL) {
        throw new Refusal(503, "model_not_configured");
      }
      if (request.headers["x-request-id"] && (await isOver(onlyOnce))) {
        throw new Refusal(409, "already_sent");
      }
      // Counted last, so that requests which never reach the model cannot use up the day.
      if (await isOver(dailyCap)) {
        throw new Refusal(429, "daily_cap");
      }
      return askModel(settings, image, cancel);
    },
  );
}
