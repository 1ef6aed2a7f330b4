import serveStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** The browser enforces the promise that the app talks to no other origin. */
const POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self' 'unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "frame-ancestors 'none'",
].join("; ");

export async function browserAppRoutes(app: FastifyInstance, root: string): Promise<void> {
  await app.register(async scope => {
    scope.addHook("onRequest", async (_request, reply) => {
      reply.headers({ "Content-Security-Policy": POLICY, "Referrer-Policy": "no-referrer" });
    });
    await scope.register(serveStatic, { root });
  });
}
