import { fromByteArray } from "base64-js";
import { PhotoError } from "../../domain/analysis/photoError";
import {
  HEAD_BYTES,
  JPEG_QUALITY,
  MAX_PHOTO_BYTES,
  whyUndecodable,
} from "../../domain/analysis/photoFile";
import { decodeJpeg } from "../../domain/color/pixels";
import { holdPhoto, photoAt } from "../heldPhotos.web";
import type { Images, Jpeg } from "./types";

const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

/** The browser turns the picture upright here, and converts it to sRGB when it is drawn. */
async function decode(file: Blob): Promise<ImageBitmap> {
  if (file.size > MAX_PHOTO_BYTES) {
    throw new PhotoError("tooLarge");
  }
  return createImageBitmap(file).catch(async () => {
    throw whyUndecodable(await bytesOf(file.slice(0, HEAD_BYTES)));
  });
}

async function encode({ uri }: Jpeg): Promise<Uint8Array> {
  const canvas = photoAt(uri) as OffscreenCanvas;
  return bytesOf(await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY / 100 }));
}

export const images: Images = {
  async resize(uri, longEdge) {
    const photo = photoAt(uri);
    const source = photo instanceof Blob ? await decode(photo) : photo;
    const scale = Math.min(1, longEdge / Math.max(source.width, source.height));
    const width = Math.max(1, Math.round(source.width * scale));
    const height = Math.max(1, Math.round(source.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d", { willReadFrequently: true })!;
    context.fillStyle = "white";
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = "medium";
    context.drawImage(source, 0, 0, width, height);
    if (source instanceof ImageBitmap) {
      source.close();
    }
    return { uri: holdPhoto(canvas), width, height };
  },

  // Through JPEG and jpeg-js, as on a phone, so that both read the same pixels.
  readPixels: async jpeg => decodeJpeg(await encode(jpeg)),

  readBase64: async jpeg => fromByteArray(await encode(jpeg)),
};
