export type PhotoSource = "selfie" | "camera" | "library";

export type PickResult =
  | { kind: "picked"; uri: string }
  | { kind: "cancelled" }
  | { kind: "denied" }
  | { kind: "unavailable" };

export interface PhotoPicker {
  /** Rejects with a `PhotoError`. */
  pick(source: PhotoSource): Promise<PickResult>;
  /** Resolves false where an app cannot open the system's settings, as in a browser. */
  openSettings(): Promise<boolean>;
  /** Removes one temporary copy made by the picker or the resizer. Never rejects. */
  discard(uri: string): Promise<void>;
  /** Removes every temporary copy. Call it only when no photo is in use. Never rejects. */
  sweep(): Promise<void>;
}
