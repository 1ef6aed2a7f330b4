import type { DetectedFace } from "../../domain/analysis/face";
import type { Jpeg } from "../images/types";

export interface FaceDetector {
  /** Starts loading whatever `detect` needs. */
  prepare(): void;
  detect(jpeg: Jpeg): Promise<DetectedFace[]>;
}
