/** A phone scales text by itself. */
export const textZoom = (): number => 1;
