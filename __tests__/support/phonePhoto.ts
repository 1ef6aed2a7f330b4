import { encode } from "jpeg-js";
import { paintedFace } from "./paintedFace";
import { COLORINGS } from "./sampleData";

/** A portrait as a phone camera saves it: sideways, with ML Kit's view of its faces. */
export function phonePhoto(faceCount = 1) {
  const { pixels, detected } = paintedFace(COLORINGS[0]);
  // ML Kit's "left" is the picture's right in a mirrored selfie.
  const [right, left] = detected.eyeCenters.map(position => ({ position }));
  return {
    bytes: encode(pixels, 95).data,
    width: pixels.width,
    height: pixels.height,
    sideways: true,
    faces: Array(faceCount).fill({ landmarks: { leftEye: left, rightEye: right } }),
  };
}
