import type { FastifyInstance } from "fastify";
import { crashReportSchema } from "../../domain/api/crashReport";
import { parseBody } from "../refusal";

export function crashRoutes(app: FastifyInstance): void {
  app.post("/crashes", { bodyLimit: 16_384, config: { rateLimit: {} } }, (request, reply) => {
    request.log.warn({ crash: parseBody(crashReportSchema, request.body) }, "app crash");
    return reply.code(204).send();
  });
}
