import type { Point } from "../color/pixels";

export type Outline = Point[];

/** What a detector reports. ML Kit may leave out any part, so each is optional. */
export interface DetectedFace {
  eyeCenters?: [Point, Point];
  oval?: Outline;
  eyes?: [Outline, Outline];
  brows?: [Outline, Outline];
}

/** Outlines in image pixels, with axes that follow the head's tilt. */
export interface Face {
  oval: Outline;
  eyes: [Outline, Outline];
  brows: [Outline, Outline];
  /** The distance between the eyes in pixels: the unit of face coordinates. */
  span: number;
  /** From face coordinates: 0,0 lies between the eyes, x runs along them and y toward the chin. */
  toImage(x: number, y: number): Point;
  toFace(point: Point): Point;
}

export function centerOf(outline: Outline): Point {
  const sum = outline.reduce((a, b) => ({ x: a.x + b.x, y: a.y + b.y }));
  return { x: sum.x / outline.length, y: sum.y / outline.length };
}

export function contains(outline: Outline, x: number, y: number): boolean {
  let inside = false;
  for (let i = 0, j = outline.length - 1; i < outline.length; j = i++) {
    const a = outline[i];
    const b = outline[j];
    if (a.y > y !== b.y > y && x < ((b.x - a.x) * (y - a.y)) / (b.y - a.y) + a.x) {
      inside = !inside;
    }
  }
  return inside;
}

/** The face at `scale` times the detector's size, or null if not even the eyes were found. */
export function locateFace(detected: DetectedFace, scale = 1): Face | null {
  const resize = ({ x, y }: Point): Point => ({ x: x * scale, y: y * scale });
  const centers = detected.eyes?.map(centerOf) ?? detected.eyeCenters;
  if (!centers) {
    return null;
  }
  // Detectors disagree on whose left "left" is, so the picture decides.
  const [left, right] = centers.map(resize).sort((a, b) => a.x - b.x);
  const origin = centerOf([left, right]);
  const dx = right.x - left.x;
  const dy = right.y - left.y;
  const span = Math.hypot(dx, dy);
  const toImage = (x: number, y: number): Point => ({
    x: origin.x + x * dx - y * dy,
    y: origin.y + x * dy + y * dx,
  });
  const toFace = ({ x, y }: Point): Point => ({
    x: ((x - origin.x) * dx + (y - origin.y) * dy) / span ** 2,
    y: ((y - origin.y) * dx - (x - origin.x) * dy) / span ** 2,
  });
  const ellipse = (x: number, y: number, halfWidth: number, halfHeight: number): Outline =>
    Array.from({ length: 16 }, (_, i) =>
      toImage(
        x + halfWidth * Math.cos((i * Math.PI) / 8),
        y + halfHeight * Math.sin((i * Math.PI) / 8),
      ),
    );
  // A missing outline is replaced by that of an average face.
  const pair = (found: [Outline, Outline] | undefined, ...shape: [number, number, number]) =>
    (found?.map(outline => outline.map(resize)) ?? [-0.5, 0.5].map(x => ellipse(x, ...shape))) as [
      Outline,
      Outline,
    ];
  return {
    oval: detected.oval?.map(resize) ?? ellipse(0, 0.5, 1.08, 1.35),
    eyes: pair(detected.eyes, 0, 0.21, 0.07),
    brows: pair(detected.brows, -0.3, 0.28, 0.06),
    span,
    toImage,
    toFace,
  };
}
