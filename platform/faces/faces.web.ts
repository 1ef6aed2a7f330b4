import type { FaceResult, Human } from "@vladmandic/human";
import type { DetectedFace, Outline } from "../../domain/analysis/face";
import { photoAt } from "../heldPhotos.web";
import type { FaceDetector } from "./types";

/** The build copies the models and the WebAssembly here, so that nothing comes from a CDN. */
const FILES = "/detector/";

// The mesh points that ML Kit reports as contours, so that both platforms sample alike.
const OVAL = [
  10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152, 148,
  176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109,
];
const EYES = [
  [33, 246, 161, 160, 159, 158, 157, 173, 133, 155, 154, 153, 145, 144, 163, 7],
  [362, 398, 384, 385, 386, 387, 388, 466, 263, 249, 390, 373, 374, 380, 381, 382],
];
const BROWS = [
  [70, 63, 105, 66, 107, 55, 65, 52, 53, 46],
  [300, 293, 334, 296, 336, 285, 295, 282, 283, 276],
];

async function load(): Promise<Human> {
  const library = await import("@vladmandic/human");
  const off = { enabled: false };
  const human = new library.Human({
    backend: "wasm",
    wasmPath: FILES,
    modelBasePath: FILES,
    cacheModels: false,
    cacheSensitivity: 0,
    debug: false,
    warmup: "none",
    filter: off,
    body: off,
    hand: off,
    gesture: off,
    face: {
      detector: { maxDetected: 4, minConfidence: 0.5, rotation: true },
      iris: off,
      emotion: off,
      description: off,
    },
  });
  // Otherwise a model that failed to arrive earlier would be taken from the library's cache.
  human.env.initial = true;
  await human.load();
  // The library only logs a model that failed to arrive, and would then find no face anywhere.
  if (!human.models.stats().modelStats.every(model => model.loaded)) {
    throw new Error("The face models did not load");
  }
  return human;
}

let loading: Promise<Human> | undefined;

function detector(): Promise<Human> {
  loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

function toContours({ mesh }: FaceResult): DetectedFace {
  const outline = (points: number[]): Outline =>
    points.map(i => ({ x: mesh[i][0], y: mesh[i][1] }));
  return {
    oval: outline(OVAL),
    eyes: [outline(EYES[0]), outline(EYES[1])],
    brows: [outline(BROWS[0]), outline(BROWS[1])],
  };
}

export const faces: FaceDetector = {
  prepare() {
    // `detect` tries again, and reports the failure.
    detector().catch(() => undefined);
  },

  async detect(jpeg) {
    const [human, bitmap] = await Promise.all([detector(), createImageBitmap(photoAt(jpeg.uri))]);
    try {
      const { face, error } = await human.detect(bitmap);
      if (error) {
        throw new Error(error);
      }
      return face.filter(({ mesh }) => mesh.length > 0).map(toContours);
    } finally {
      bitmap.close();
    }
  },
};
