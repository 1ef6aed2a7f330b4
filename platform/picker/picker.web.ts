import { dropAllPhotos, dropPhoto, holdPhoto } from "../heldPhotos.web";
import { chooseFile } from "../chooseFile.web";
import type { PhotoPicker, PhotoSource, PickResult } from "./types";
import { showViewfinder } from "./viewfinder.web";

function picked(photo: Blob | null): PickResult {
  return photo ? { kind: "picked", uri: holdPhoto(photo) } : { kind: "cancelled" };
}

async function fromCamera(source: PhotoSource): Promise<PickResult> {
  let stream: MediaStream;
  try {
    const facingMode = source === "selfie" ? "user" : "environment";
    stream = await navigator.mediaDevices.getUserMedia({
      video: { facingMode, width: { ideal: 1920 } },
    });
  } catch (error) {
    // With no camera attached, a refused permission is reported as a missing device.
    const permission = await navigator.permissions.query({ name: "camera" }).catch(() => null);
    const isDenied = (error as Error).name === "NotAllowedError" || permission?.state === "denied";
    return { kind: isDenied ? "denied" : "unavailable" };
  }
  return picked(await showViewfinder(stream, source === "selfie"));
}

export const picker: PhotoPicker = {
  pick: async source =>
    source === "library" ? picked(await chooseFile("image/*")) : fromCamera(source),
  openSettings: async () => false,
  discard: async uri => dropPhoto(uri),
  sweep: async () => dropAllPhotos(),
};
