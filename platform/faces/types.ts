import type { Jpeg } from "../images/types";

export interface FaceDetector {
  /** Starts loading whatever `detect` needs. */
  prepare(): void;
  detect(jpeg: Jpeg): Promise<unknown[]>;
}
