import { fromByteArray } from "base64-js";
import { PhotoError } from "../../domain/analysis/photoError";
import {
  HEAD_BYTES,
  JPEG_QUALITY,
  MAX_PHOTO_BYTES,
  whyUndecodable,
} from "../../domain/analysis/photoFile";
import { decodeJpeg } from "../../domain/color/pixels";
import { holdBlob } from "../blobUrls.web";
import type { Images } from "./types";

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

export const images: Images = {
  async resize(uri, longEdge) {
    const file = await blobAt(uri);
    if (file.size > MAX_PHOTO_BYTES) {
      throw new PhotoError("tooLarge");
    }
    // The browser turns the picture upright here, and converts it to sRGB when it is drawn.
    const bitmap = await createImageBitmap(file).catch(async () => {
      throw whyUndecodable(await bytesOf(file.slice(0, HEAD_BYTES)));
    });
    const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d", { willReadFrequently: true })!;
    context.fillStyle = "white";
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = "medium";
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY / 100 });
    return { uri: holdBlob(jpeg), width, height };
  },

  readPixels: async jpeg => decodeJpeg(await bytesOf(await blobAt(jpeg.uri))),

  readBase64: async jpeg => fromByteArray(await bytesOf(await blobAt(jpeg.uri))),
};
