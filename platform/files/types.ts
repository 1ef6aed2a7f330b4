export type OpenedFile =
  { kind: "opened"; text: string } | { kind: "cancelled" } | { kind: "tooLarge" };

/** Files that leave or enter the app by the user's own hand. */
export interface Files {
  /** Lets the user choose where a JSON file goes. Resolves false if they cancel. */
  saveJson(name: string, text: string): Promise<boolean>;
  /** Lets the user choose a file, and reads it as UTF-8 unless it is over `maxBytes`. */
  openText(maxBytes: number): Promise<OpenedFile>;
  sharePng(name: string, base64: string): Promise<void>;
}
