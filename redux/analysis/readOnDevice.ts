import { classify } from "../../domain/analysis/classify";
import { locateFace } from "../../domain/analysis/face";
import { measure } from "../../domain/analysis/measure";
import { PhotoError } from "../../domain/analysis/photoError";
import { MIN_LONG_EDGE, workingEdge } from "../../domain/analysis/workingSize";
import type { ExplainedReading } from "../../domain/model/reading";
import type { Jpeg } from "../../platform/images/types";
import type { Services } from "../../platform/services";

export type DeviceStage = "detecting" | "sampling" | "classifying";

/**
 * Reads the 1024 px copy of a photo. `enter` is awaited before each stage, and stops the work by
 * throwing. Rejects with a `PhotoError` for a photo that cannot be read.
 */
export async function readOnDevice(
  { faces, images, picker }: Pick<Services, "faces" | "images" | "picker">,
  photo: Jpeg,
  enter: (stage: DeviceStage) => Promise<void>,
): Promise<ExplainedReading> {
  const longEdge = Math.max(photo.width, photo.height);
  if (longEdge < MIN_LONG_EDGE) {
    throw new PhotoError("tooSmall");
  }
  await enter("detecting");
  const found = await faces.detect(photo).catch(() => {
    throw new PhotoError("detectionFailed");
  });
  if (found.length !== 1) {
    throw new PhotoError(found.length === 0 ? "noFace" : "severalFaces");
  }
  const face = locateFace(found[0]);
  if (!face) {
    throw new PhotoError("faceHidden");
  }

  await enter("sampling");
  const small = await images.resize(photo.uri, workingEdge(face, longEdge));
  const pixels = await images.readPixels(small).finally(() => picker.discard(small.uri));

  await enter("classifying");
  return classify(measure(pixels, locateFace(found[0], pixels.width / photo.width)!));
}
