import type { Subtype } from "../model/seasons";
import type { Metal } from "./metals";

interface SubtypeStyle {
  /** Added to the OKLCH lightness of the base palette's mid tones. */
  lighten: number;
  /** Multiplies the base palette's chroma. */
  saturate: number;
  /** A base color's name, and the color that takes its place, as it is to be worn. */
  signatures: Record<string, [name: string, hex: string]>;
  /** Base colors that the lean carries too far from their name, or onto another color. */
  without?: string[];
  /** Further colors of this subtype alone, as they are to be worn. */
  extras?: Record<string, string>;
  metals: Metal[];
  /** A color that is hard near the face, and the palette color to wear in its place. */
  keepAway: Record<string, string>;
}

export const SUBTYPE_STYLES: Record<Subtype, SubtypeStyle> = {
  "Bright Spring": {
    lighten: -1.5,
    saturate: 1.2,
    signatures: {
      Peach: ["Hot Pink", "#FF3F88"],
      Red: ["Red", "#F2302C"],
      Camel: ["Camel", "#D2A96E"],
      "Light Blue": ["Blue", "#1C64E2"],
      Pink: ["Lime", "#B2E22E"],
      "Light Purple": ["Violet", "#9747DE"],
      Cream: ["Ivory", "#FFF8E2"],
      "Light Brown": ["Charcoal", "#3B3835"],
    },
    metals: ["gold", "silver"],
    keepAway: { "Dusty Pink": "Hot Pink", Mauve: "Coral", Mushroom: "Ivory", Sage: "Green" },
  },
  "True Spring": {
    lighten: 0,
    saturate: 1,
    signatures: {
      Pink: ["Rose", "#F26F85"],
    },
    metals: ["gold", "brass"],
    keepAway: { Black: "Navy", "Pale Blue": "Turquoise", Mauve: "Coral", Burgundy: "Red" },
  },
  "Light Spring": {
    lighten: 6,
    saturate: 0.8,
    signatures: {
      Yellow: ["Light Yellow", "#FCEC8E"],
      Green: ["Light Green", "#A0DD8A"],
      Turquoise: ["Light Turquoise", "#7FDFD2"],
      Red: ["Light Red", "#F65F62"],
      "Light Purple": ["Lilac", "#C9A8EE"],
      Camel: ["Sand", "#E0C794"],
      Navy: ["Gray Blue", "#5A789E"],
    },
    without: ["Red", "Yellow", "Aqua"],
    metals: ["paleGold", "roseGold"],
    keepAway: {
      Black: "Gray Blue",
      Burgundy: "Light Red",
      "Dark Green": "Light Green",
      Indigo: "Lilac",
    },
  },
  "Light Summer": {
    lighten: 7.5,
    saturate: 0.95,
    signatures: {
      Rose: ["Pink", "#EC98B8"],
      Mauve: ["Orchid", "#CC8FCB"],
      Jade: ["Mint", "#A6E0C4"],
      Raspberry: ["Rose", "#DC6684"],
      Purple: ["Light Yellow", "#F6F0A8"],
      Teal: ["Turquoise", "#5FBFC0"],
      Gray: ["Light Gray", "#C9CDD4"],
      Taupe: ["Mushroom", "#B3A199"],
      Navy: ["Denim Blue", "#4D6089"],
    },
    without: ["Burgundy", "Plum", "Pine", "Purple", "Raspberry"],
    extras: {
      "Light Red": "#F0707E",
      Lilac: "#DCC2F0",
      "Light Purple": "#A68BD8",
      "Sky Blue": "#7FB9EA",
      "Pale Blue": "#D6EBF5",
      "Light Turquoise": "#98E0DA",
    },
    metals: ["silver", "paleGold"],
    keepAway: { Black: "Denim Blue", Orange: "Pink", Rust: "Rose", Mustard: "Light Yellow" },
  },
  "True Summer": {
    lighten: 0,
    saturate: 1,
    signatures: {
      Teal: ["Sea Blue", "#2C7C94"],
    },
    metals: ["brushedSilver", "whiteGold"],
    keepAway: { Black: "Navy", Orange: "Rose", Mustard: "Jade", Camel: "Taupe" },
  },
  "Soft Summer": {
    lighten: -2.5,
    saturate: 0.66,
    signatures: {
      Jade: ["Sage", "#88A48C"],
      "Light Blue": ["Gray Blue", "#86A0B4"],
      Raspberry: ["Berry", "#934663"],
      "Light Pink": ["Dusty Pink", "#D0A3AB"],
      Purple: ["Grape", "#654866"],
      Taupe: ["Mushroom", "#A38F88"],
      Navy: ["Charcoal", "#3F424C"],
    },
    without: ["Raspberry", "Purple", "Mint"],
    extras: {
      Navy: "#2E3850",
    },
    metals: ["pewter", "roseGold"],
    keepAway: { Black: "Charcoal", "Hot Pink": "Rose", Orange: "Dusty Pink", Blue: "French Blue" },
  },
  "Soft Autumn": {
    lighten: 4.5,
    saturate: 0.66,
    signatures: {
      Rust: ["Copper", "#B0714F"],
      "Dark Orange": ["Blush", "#DA9A84"],
      Mustard: ["Gold", "#CDB066"],
      Olive: ["Sage", "#9AA682"],
      Forest: ["Moss", "#707F52"],
      Red: ["Rose", "#B56462"],
      Coral: ["Peach", "#EBBD9A"],
      Plum: ["Mauve", "#926876"],
      Brown: ["Taupe", "#9A8B7A"],
      Chocolate: ["Brown", "#614632"],
    },
    without: ["Coral", "Mustard", "Dark Orange", "Dark Red"],
    metals: ["softGold", "roseGold"],
    keepAway: { Black: "Brown", Magenta: "Rose", "Pale Blue": "Sage", Blue: "Teal" },
  },
  "True Autumn": {
    lighten: 0,
    saturate: 1,
    signatures: {
      Coral: ["Peach", "#EDA272"],
    },
    metals: ["gold", "brass", "copper"],
    keepAway: { Black: "Chocolate", White: "Cream", Lilac: "Plum", "Hot Pink": "Rust" },
  },
  "Deep Autumn": {
    lighten: -6.5,
    saturate: 0.97,
    signatures: {
      Olive: ["Olive", "#5F6220"],
      Teal: ["Dark Turquoise", "#0E5A5C"],
      Red: ["Dark Red", "#871C1E"],
      Coral: ["Amber", "#DD9822"],
      Turquoise: ["Sea Blue", "#116B88"],
      Mustard: ["Mustard", "#C09A1C"],
      Brown: ["Dark Olive", "#403F20"],
    },
    extras: {
      "Dark Green": "#1C341C",
    },
    metals: ["antiqueGold", "bronze"],
    keepAway: { White: "Cream", "Light Pink": "Dark Red", Lilac: "Plum", "Light Blue": "Sea Blue" },
  },
  "Deep Winter": {
    lighten: -6.5,
    saturate: 0.88,
    signatures: {
      Cherry: ["Burgundy", "#721230"],
      Magenta: ["Berry", "#9E1559"],
      Purple: ["Plum", "#53184F"],
      "Sea Blue": ["Dark Turquoise", "#07565F"],
      Emerald: ["Pine", "#0E4F35"],
      "Hot Pink": ["Cherry", "#BC0E30"],
      Lemon: ["Emerald", "#008C55"],
      "Light Pink": ["Light Pink", "#F6D3E7"],
      "Light Blue": ["Light Blue", "#B7DAF8"],
      Gray: ["Charcoal", "#474A52"],
    },
    without: ["Red", "Hot Pink"],
    extras: {
      "Dark Green": "#10351F",
      "Dark Purple": "#37123F",
    },
    metals: ["silver", "gunmetal", "antiqueGold"],
    keepAway: { Camel: "Charcoal", Peach: "Light Pink", Beige: "White", Copper: "Burgundy" },
  },
  "True Winter": {
    lighten: 0,
    saturate: 1,
    signatures: {
      "Sea Blue": ["Teal", "#00808E"],
    },
    metals: ["silver", "platinum"],
    keepAway: { Orange: "Cherry", Camel: "Gray", Mustard: "Lemon", Olive: "Emerald" },
  },
  "Bright Winter": {
    lighten: 3,
    saturate: 1.2,
    signatures: {
      Cherry: ["Red", "#E50B35"],
      Magenta: ["Hot Pink", "#FA1C94"],
      Purple: ["Violet", "#8526DA"],
      "Royal Blue": ["Blue", "#0A50E8"],
      "Sea Blue": ["Turquoise", "#00BCC8"],
      "Hot Pink": ["Magenta", "#BE0A8E"],
      Gray: ["Silver", "#C4C8D0"],
    },
    metals: ["silver", "platinum"],
    keepAway: { Mauve: "Hot Pink", Sage: "Emerald", Camel: "Silver", Rust: "Red" },
  },
};
