import { execFileSync, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { standInModel } from "../../__tests__/support/standInModel";
import { median } from "../../scripts/bench/numbers";

const REQUESTS = 2000;
const AT_ONCE = 50;
/** The size of a 1024 px photo. The server never decodes one, so noise between the markers will do. */
const IMAGE = Buffer.concat([
  Buffer.from([0xff, 0xd8, 0xff]),
  randomBytes(200_000),
  Buffer.from([0xff, 0xd9]),
]).toString("base64");

async function main() {
  const model = await standInModel();
  const server = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
    env: {
      PATH: process.env.PATH,
      ...model.settings,
      HOST: "127.0.0.1",
      PORT: "0",
      RATE_LIMIT_PER_MINUTE: `${REQUESTS}`,
      DAILY_CAP: `${REQUESTS}`,
    },
  });
  let log = "";
  [server.stdout, server.stderr].forEach(stream => stream.on("data", text => (log += text)));
  await once(server.stdout, "data");
  const [url] = /http:\S+/.exec(log);

  const body = JSON.stringify({ image: IMAGE });
  const times = [];
  const memoryMb = [];
  let sent = 0;
  let errors = 0;
  const start = performance.now();
  const client = async () => {
    while (sent++ < REQUESTS) {
      const began = performance.now();
      const response = await fetch(`${url}/analysis/ai`, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body,
      });
      errors += (await response.json()).season ? 0 : 1;
      if (times.push(performance.now() - began) % 250 === 0) {
        memoryMb.push(
          Math.round(Number(execFileSync("ps", ["-o", "rss=", "-p", `${server.pid}`])) / 1024),
        );
      }
    }
  };
  await Promise.all(Array.from({ length: AT_ONCE }, client));
  const perSecond = Math.round((1000 * REQUESTS) / (performance.now() - start));

  server.kill("SIGTERM");
  const [exitCode] = await once(server, "exit");
  await model.close();
  const photoInLog = log.includes(IMAGE.slice(0, 24)) || /[\w+/]{200}/.test(log);
  console.log(
    JSON.stringify({
      requests: model.count,
      errors,
      perSecond,
      medianMs: Math.round(median(times)),
      memoryMb,
      photoInLog,
      exitCode,
    }),
  );
}

void main();
