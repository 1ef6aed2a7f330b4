import fc from "fast-check";
import { crashReportOf, crashReportSchema } from "../crashReport";

test("a report holds the type and the frames, and nothing that the user typed", () => {
  const error = new TypeError("Bad name: my diary\n    at secret (note.txt:1:2)");
  error.stack = `TypeError: ${error.message}\n    at save (address at /var/containers/0A1B-77C2/app/main.jsbundle:1:8812)\nopen@http://localhost:8080/assets/index.js:4:17`;
  expect(crashReportOf(error, "1.0.0")).toEqual({
    type: "TypeError",
    stack: ["save@main.jsbundle:1:8812", "open@index.js:4:17"],
    appVersion: "1.0.0",
  });
});

test("whatever is thrown gives a report that the server accepts", () => {
  const error = fc
    .record({ name: fc.string(), stack: fc.string() })
    .map(fields => Object.assign(new Error(), fields));
  fc.assert(
    fc.property(fc.oneof(error, fc.anything()), thrown =>
      expect(crashReportSchema.safeParse(crashReportOf(thrown, "1.0.0")).error).toBeUndefined(),
    ),
  );
});
