/** Why a photo gave no result. Each has its text under `photoError` in the locale. */
export const PHOTO_ERRORS = [
  "noFace",
  "severalFaces",
  "faceHidden",
  "faceTooSmall",
  "detectionFailed",
  "emptyFile",
  "notAPicture",
  "cutShort",
  "heic",
  "tooLarge",
  "tooSmall",
  "noColor",
  "unreadable",
] as const;
export type PhotoErrorCode = (typeof PHOTO_ERRORS)[number];

export class PhotoError extends Error {
  constructor(readonly code: PhotoErrorCode) {
    super(code);
    this.name = "PhotoError";
  }
}

export function photoErrorCode(error: unknown): PhotoErrorCode {
  return error instanceof PhotoError ? error.code : "unreadable";
}
