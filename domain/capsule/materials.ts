/** Vegan-only allows these and nothing else. */
export const VEGAN_MATERIALS = [
  "cotton",
  "linen",
  "hemp",
  "denim",
  "canvas",
  "viscose",
  "lyocell",
  "nylon",
  "cork",
  "straw",
  "microfiber",
  "recycled polyester",
] as const;

type VeganMaterial = (typeof VEGAN_MATERIALS)[number];

const IN_ITS_PLACE = {
  leather: "microfiber",
  suede: "microfiber",
  silk: "lyocell",
  wool: "recycled polyester",
  lambswool: "cotton",
  merino: "cotton",
  cashmere: "cotton",
  down: "recycled polyester",
} satisfies Record<string, VeganMaterial>;

export type Material = VeganMaterial | keyof typeof IN_ITS_PLACE;

export function isVegan(material: Material): material is VeganMaterial {
  return VEGAN_MATERIALS.some(allowed => allowed === material);
}

export function veganFor(material: Material): VeganMaterial {
  return isVegan(material) ? material : IN_ITS_PLACE[material];
}
