/** Opens the browser's file chooser. Resolves null if the user closes it. */
export function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      hidden: true,
    });
    const finish = (): void => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    document.body.append(input);
    input.click();
  });
}
