import { toLinearRgb, toRgb } from "../../domain/color/convert";

type Context = OffscreenCanvasRenderingContext2D;
type Alteration = (context: Context, photo: ImageBitmap) => void;

/** Multiplies each channel in linear light, as a change of lamp or exposure does. */
const relight =
  (...gains: number[]): Alteration =>
  (context, photo) => {
    const tables = gains.map(gain =>
      Uint8ClampedArray.from({ length: 256 }, (_, value) => {
        const { r } = toLinearRgb({ mode: "rgb", r: value / 255, g: 0, b: 0 });
        return 255 * toRgb({ mode: "lrgb", r: r * gain, g: 0, b: 0 }).r;
      }),
    );
    const image = context.getImageData(0, 0, photo.width, photo.height);
    for (let i = 0; i < image.data.length; i += 4) {
      for (let channel = 0; channel < 3; channel++) {
        image.data[i + channel] = tables[channel][image.data[i + channel]];
      }
    }
    context.putImageData(image, 0, 0);
  };

const expose = (stops: number): Alteration => relight(2 ** stops, 2 ** stops, 2 ** stops);

const ALTERATIONS = {
  warm: relight(1.1, 1, 0.85),
  cool: relight(0.92, 1, 1.15),
  halfStopDarker: expose(-0.5),
  threeStopsDarker: expose(-3),
  twoStopsBrighter: expose(2),
  mirrored(context, photo) {
    context.scale(-1, 1);
    context.drawImage(photo, -photo.width, 0);
  },
  tilted(context, photo) {
    context.translate(photo.width / 2, photo.height / 2);
    context.rotate((12 * Math.PI) / 180);
    context.drawImage(photo, -photo.width / 2, -photo.height / 2);
  },
  sideLit(context, { width, height }) {
    const shade = context.createLinearGradient(width * 0.4, 0, width * 0.6, 0);
    shade.addColorStop(0, "transparent");
    shade.addColorStop(1, "rgba(0, 0, 0, 0.65)");
    context.fillStyle = shade;
    context.fillRect(0, 0, width, height);
  },
  recompressed() {},
} satisfies Record<string, Alteration>;

export type AlterationName = keyof typeof ALTERATIONS;

export async function alter(file: Blob, name: AlterationName): Promise<Blob> {
  const photo = await createImageBitmap(file);
  const canvas = new OffscreenCanvas(photo.width, photo.height);
  const context = canvas.getContext("2d", { willReadFrequently: true })!;
  context.drawImage(photo, 0, 0);
  ALTERATIONS[name](context, photo);
  photo.close();
  return canvas.convertToBlob({
    type: "image/jpeg",
    quality: name === "recompressed" ? 0.6 : 0.95,
  });
}
