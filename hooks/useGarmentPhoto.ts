import { photoErrorCode } from "../domain/analysis/photoError";
import type { Pixels } from "../domain/color/pixels";
import { message } from "../domain/message";
import { useState } from "react";
import { usePhotoPicker } from "./usePhotoPicker";
import { useServices } from "./useServices";

/** A photo held in memory alone: its files are gone by the time it is shown. */
export interface GarmentPhoto {
  base64: string;
  uri: string;
  pixels: Pixels | null;
}

interface GarmentPicking extends Pick<ReturnType<typeof usePhotoPicker>, "denied"> {
  photo: GarmentPhoto | null;
  pick(source: "camera" | "library"): Promise<void>;
  clear(): void;
}

export function useGarmentPhoto(longEdge: number, withPixels: boolean): GarmentPicking {
  const { images, toast } = useServices();
  const picker = usePhotoPicker();
  const [photo, setPhoto] = useState<GarmentPhoto | null>(null);
  return {
    photo,
    denied: picker.denied,
    clear: () => setPhoto(null),
    async pick(source) {
      const held = await picker.pick(source);
      if (!held) {
        return;
      }
      try {
        const jpeg = await held.resize(longEdge);
        const base64 = await images.readBase64(jpeg);
        const pixels = withPixels ? await images.readPixels(jpeg) : null;
        setPhoto({ base64, uri: `data:image/jpeg;base64,${base64}`, pixels });
      } catch (error) {
        toast(message(`photoError.${photoErrorCode(error)}`), "error");
      } finally {
        await held.release();
      }
    },
  };
}
