import { PhotoError } from "./photoError";

export const LONG_EDGE = 1024;
export const JPEG_QUALITY = 92;
export const MAX_PHOTO_BYTES = 50 * 1024 * 1024;
/** How much of a file `whyUndecodable` needs. */
export const HEAD_BYTES = 16;

/** Names the cause after the system's decoder has refused a file that starts with `head`. */
export function whyUndecodable(head: Uint8Array): PhotoError {
  const text = String.fromCharCode(...head);
  if (text === "") {
    return new PhotoError("emptyFile");
  }
  if (/^.{4}ftyp(hei|hev|mif1|msf1)/s.test(text)) {
    return new PhotoError("heic");
  }
  const isPicture = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavi)/s.test(text);
  return new PhotoError(isPicture ? "cutShort" : "notAPicture");
}
