import { toLab } from "../color/convert";
import { colorNamed } from "../color/names";
import type { IdeasCache } from "../model/ideas";
import type { Season } from "../model/seasons";

type Depth = "light" | "medium" | "deep";
type Shades = [lipstick: string[], blush: string[], eyeshadow: string[]];

/** Deeper skin needs more pigment for the same effect, so each depth has shades of its own. */
const MAKEUP: Record<Season, Record<Depth, Shades>> = {
  spring: {
    light: [
      ["Coral", "Blush", "Light Red"],
      ["Peach", "Coral"],
      ["Sand", "Gold", "Light Brown"],
    ],
    medium: [
      ["Coral", "Light Red", "Red"],
      ["Coral", "Rose"],
      ["Gold", "Copper", "Turquoise"],
    ],
    deep: [
      ["Red", "Dark Orange", "Dark Pink"],
      ["Orange", "Light Red"],
      ["Gold", "Copper", "Teal"],
    ],
  },
  summer: {
    light: [
      ["Dusty Pink", "Rose", "Pink"],
      ["Light Pink", "Dusty Pink"],
      ["Mushroom", "Lavender", "Gray Blue"],
    ],
    medium: [
      ["Rose", "Mauve", "Raspberry"],
      ["Rose", "Mauve"],
      ["Taupe", "Mauve", "Steel"],
    ],
    deep: [
      ["Berry", "Wine", "Raspberry"],
      ["Dark Pink", "Berry"],
      ["Grape", "Denim Blue", "Mocha"],
    ],
  },
  autumn: {
    light: [
      ["Blush", "Copper", "Rust"],
      ["Peach", "Blush"],
      ["Camel", "Moss", "Bronze"],
    ],
    medium: [
      ["Rust", "Copper", "Dark Red"],
      ["Copper", "Coral"],
      ["Bronze", "Olive", "Brown"],
    ],
    deep: [
      ["Dark Red", "Maroon", "Brown"],
      ["Rust", "Dark Orange"],
      ["Gold", "Copper", "Forest"],
    ],
  },
  winter: {
    light: [
      ["Cherry", "Raspberry", "Hot Pink"],
      ["Pink", "Rose"],
      ["Silver", "Charcoal", "Navy"],
    ],
    medium: [
      ["Cherry", "Berry", "Magenta"],
      ["Dark Pink", "Raspberry"],
      ["Gunmetal", "Plum", "Navy"],
    ],
    deep: [
      ["Burgundy", "Plum", "Cherry"],
      ["Berry", "Magenta"],
      ["Purple", "Cobalt", "Pine"],
    ],
  },
};

const PRODUCTS = ["lipstick", "blush", "eyeshadow"] as const;

/** With no photo the skin is unknown, and the middle shades suit the most people. */
export function makeupFor(season: Season, skinHex: string | null): IdeasCache["makeup"] {
  const lightness = skinHex ? toLab(skinHex).l : 55;
  const depth = lightness > 64 ? "light" : lightness > 46 ? "medium" : "deep";
  return PRODUCTS.flatMap((product, i) =>
    MAKEUP[season][depth][i].map(name => ({ ...colorNamed(name), product })),
  );
}

/** From lightest to darkest, keyed as in the locale. */
const HAIR: Record<Season, Record<string, string>> = {
  spring: {
    butter: "#E4C88F",
    honey: "#C79B55",
    strawberry: "#C4854F",
    copper: "#AC5F2E",
    caramel: "#8A5A30",
    goldenBrown: "#5F3F23",
  },
  summer: {
    pearl: "#DDD5C6",
    ashBlond: "#B5A791",
    mushroom: "#8C7D70",
    ashBrown: "#66594F",
    roseBrown: "#604744",
    cocoa: "#463A37",
  },
  autumn: {
    darkHoney: "#AA8043",
    copper: "#A2552A",
    auburn: "#73371F",
    chestnut: "#583521",
    chocolate: "#3E2819",
    warmBlack: "#241914",
  },
  winter: {
    silver: "#CDD0D6",
    steel: "#7D8087",
    coolBrown: "#3A2F30",
    blackCherry: "#3D1925",
    espresso: "#261E1F",
    blueBlack: "#13151F",
  },
};

/** The four shades of the season that are closest in depth to the user's own hair. */
export function hairShadesFor(
  season: Season,
  hairHex: string | null,
): { key: string; hex: string }[] {
  const shades = Object.entries(HAIR[season]).map(([key, hex]) => ({ key, hex }));
  if (!hairHex) {
    return shades;
  }
  return toLab(hairHex).l > 38 ? shades.slice(0, 4) : shades.slice(-4);
}
