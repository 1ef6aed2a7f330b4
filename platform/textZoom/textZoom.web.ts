/** react-native-web sets text in pixels, which would ignore the browser's font size setting. */
export const textZoom = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
