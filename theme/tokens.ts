/** Blocks keep these hues in both themes, always with `INK` on them. */
export const HUES = { teal: "#77AEBB", olive: "#AEBB77", orchid: "#C081B4" } as const;
export type Hue = keyof typeof HUES;

export const INK = "#2B2E3D";
export const WHITE = "#FFFFFF";
export const WARNING = "#F7C600";
/** A hairline that shows a swatch's edge on any ground. */
export const SWATCH_EDGE = "rgba(128, 128, 128, 0.4)";
/** The drawn portrait, and its colors for a user who gave no photo. */
export const PORTRAIT = {
  ground: "#D9D9D9",
  skin: "#ABABAB",
  eye: "#5E5E5E",
  hair: "#6E6E6E",
  line: "#1A1A1A",
} as const;

export const LIGHT = {
  page: WHITE,
  card: WHITE,
  tray: "#E6E6E6",
  wash: "#E4EFF1",
  text: INK,
  quiet: "#545454",
  line: "#C9C9C9",
  teal: "#3C6D79",
  olive: "#606A35",
  orchid: "#964B87",
  error: "#C70039",
  onAction: WHITE,
};

export type Colors = typeof LIGHT;

export const DARK: Colors = {
  page: INK,
  card: "#3A3E52",
  tray: "#181818",
  wash: "#2F3F4A",
  text: WHITE,
  quiet: "#C9C9C9",
  line: "#5B6078",
  teal: "#81B4C0",
  olive: HUES.olive,
  orchid: "#CE9CC4",
  error: "#FF8FA8",
  onAction: INK,
};

export const RADII = { tile: 8, card: 12, cabinet: 20 } as const;
export const SIZES = { seam: 4, gutter: 20, target: 44, toolbar: 56, column: 560 } as const;

export const TYPE = {
  display: { fontSize: 32, fontWeight: "300", fontStyle: "italic" },
  title: { fontSize: 22, fontWeight: "300", fontStyle: "italic" },
  section: { fontSize: 16, fontWeight: "500", fontStyle: "italic" },
  strong: { fontSize: 16, fontWeight: "700" },
  body: { fontSize: 16, fontWeight: "400" },
  label: { fontSize: 14, fontWeight: "600" },
  small: { fontSize: 14, fontWeight: "400" },
  caption: { fontSize: 12, fontWeight: "400" },
} as const;
