import * as z from "zod";

const MAX_FRAMES = 30;
const TYPE = /^\w{1,60}$/;

export const crashReportSchema = z.strictObject({
  type: z.string().regex(TYPE),
  stack: z.array(z.string().regex(/^[\w$.<>]{0,100}@[\w.-]{0,100}:\d+:\d+$/)).max(MAX_FRAMES),
  appVersion: z.string().regex(/^[\w.+-]{1,30}$/),
});

/** Function, file, line and column. Folders go, since on iOS they hold an id of the install. */
function frameOf(line: string): string[] {
  const place = /([\w.-]{0,100}):(\d+):(\d+)\)?$/.exec(line);
  const name = /^\s*(?:at (?:async |new )?)?([\w$.<>]{1,100})(?: \(|@)/.exec(line)?.[1] ?? "";
  return place ? [`${name}@${place[1]}:${place[2]}:${place[3]}`] : [];
}

/** The error's message is left out, because it can quote what the user typed. */
export function crashReportOf(
  error: unknown,
  appVersion: string,
): z.infer<typeof crashReportSchema> {
  const {
    name,
    message,
    stack = "",
  } = error instanceof Error ? error : { name: "", message: "", stack: "" };
  const heading = `${name}: ${message}`;
  const frames = stack.startsWith(heading) ? stack.slice(heading.length) : stack;
  return {
    type: TYPE.test(name) ? name : "Unknown",
    stack: frames.split("\n").flatMap(frameOf).slice(0, MAX_FRAMES),
    appVersion,
  };
}
