import type { Face } from "./face";
import { PhotoError } from "./photoError";

/** The distance between the eyes, in pixels, at which an iris is still 11 pixels across. */
const WORKING_SPAN = 60;
const MIN_SPAN = 36;
export const MIN_LONG_EDGE = 200;

/** The smallest long edge that serves this face. Decoding costs time by the pixel. */
export function workingEdge(face: Face, longEdge: number): number {
  if (face.span < MIN_SPAN) {
    throw new PhotoError("faceTooSmall");
  }
  return Math.round(longEdge * Math.min(1, WORKING_SPAN / face.span));
}
