/**
 * The browser's temporary files, held in memory behind object URLs. A resized photo stays a
 * canvas, so that it is encoded only if someone reads its bytes.
 */
const held = new Map<string, Blob | OffscreenCanvas>();

export function holdPhoto(photo: Blob | OffscreenCanvas): string {
  const url = URL.createObjectURL(photo instanceof Blob ? photo : new Blob());
  held.set(url, photo);
  return url;
}

export function photoAt(url: string): Blob | OffscreenCanvas {
  const photo = held.get(url);
  if (!photo) {
    throw new Error("The photo was already discarded");
  }
  return photo;
}

export function dropPhoto(url: string): void {
  URL.revokeObjectURL(url);
  held.delete(url);
}

export function dropAllPhotos(): void {
  [...held.keys()].forEach(dropPhoto);
}
