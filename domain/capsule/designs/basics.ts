import type { DesignTable } from "../design";

export const BASICS: DesignTable = {
  top: [
    ["crew-neck T-shirt", "t-shirt", "cotton", ["casual", "travel", "active"]],
    ["plain shirt", "shirt", "cotton", ["work", "casual"]],
    ["fine-knit sweater", "sweater", "merino", ["work", "casual", "travel"]],
    ["long-sleeve T-shirt", "t-shirt", "cotton", ["casual", "travel"]],
    ["V-neck cardigan", "cardigan", "lambswool", ["work", "casual", "travel"]],
    ["summer shirt", "shirt", "linen", ["casual", "travel"]],
    ["training top", "top", "recycled polyester", ["active"]],
    ["half-zip sweatshirt", "sweatshirt", "cotton", ["active", "travel"]],
    ["shell top", "top", "silk", ["work", "evening"], "women"],
    ["short-sleeve polo", "polo", "cotton", ["casual", "work"], "men"],
  ],
  bottom: [
    ["straight jeans", "jeans", "denim", ["casual", "travel"]],
    ["flat-front pants", "pants", "cotton", ["work", "travel"]],
    ["summer shorts", "shorts", "linen", ["casual", "travel"]],
    ["training joggers", "joggers", "recycled polyester", ["active"]],
    ["pull-on travel pants", "pants", "lyocell", ["travel", "active"]],
    ["A-line skirt", "skirt", "cotton", ["work", "casual"], "women"],
    ["slim chinos", "chinos", "cotton", ["work", "casual"], "men"],
  ],
  dress: [
    ["day dress", "dress", "cotton", ["casual", "travel"], "women"],
    ["midi dress", "dress", "viscose", ["work", "evening"], "women"],
    ["belted jumpsuit", "jumpsuit", "lyocell", ["evening", "travel"], "women"],
    ["two-button suit", "suit", "wool", ["work", "evening"], "men"],
    ["summer suit", "suit", "linen", ["evening", "travel"], "men"],
    ["travel suit", "suit", "recycled polyester", ["work", "travel"], "men"],
  ],
  outerwear: [
    ["rain jacket", "jacket", "recycled polyester", ["travel", "active"]],
    ["everyday blazer", "blazer", "wool", ["work", "evening"]],
    ["winter coat", "coat", "wool", ["work", "casual"]],
    ["quilted jacket", "jacket", "down", ["casual", "travel", "active"]],
    ["light zip jacket", "jacket", "cotton", ["casual", "active"]],
  ],
  shoes: [
    ["everyday sneakers", "sneakers", "canvas", ["casual", "travel"]],
    ["ankle boots", "boots", "leather", ["work", "casual"]],
    ["running shoes", "shoes", "recycled polyester", ["active"]],
    ["flat sandals", "sandals", "leather", ["casual", "travel"]],
    ["smart lace-up shoes", "shoes", "leather", ["work", "evening"]],
  ],
  accessory: [
    ["everyday bag", "bag", "leather", ["work", "casual"]],
    ["light scarf", "scarf", "cotton", ["casual", "travel"]],
    ["sports cap", "cap", "cotton", ["active"]],
    ["weekend bag", "bag", "canvas", ["travel"]],
  ],
};
