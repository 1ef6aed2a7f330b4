/** Photos of the user's own clothes, kept on the device as JPEG files and known by file name. */
export interface ItemPhotos {
  write(name: string, base64: string): Promise<void>;
  /** Base64, or null if the file is gone. */
  read(name: string): Promise<string | null>;
  /** A source for `Image`, or null if the file is gone. */
  uri(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  /** A missing file is no error. */
  remove(name: string): Promise<void>;
}
