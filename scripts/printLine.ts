// A reader such as `head` may close the pipe early.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  process.exit(error.code === "EPIPE" ? 0 : 1);
});

export function printLine(value: object): void {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}
