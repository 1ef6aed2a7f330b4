/** The browser's temporary files: photos held in memory behind object URLs. */
const held = new Set<string>();

export function holdBlob(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  held.add(url);
  return url;
}

export function dropBlob(url: string): void {
  URL.revokeObjectURL(url);
  held.delete(url);
}

export function dropAllBlobs(): void {
  held.forEach(dropBlob);
}
