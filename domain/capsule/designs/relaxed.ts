import type { DesignTable } from "../design";

export const RELAXED: DesignTable = {
  top: [
    ["oversized shirt", "shirt", "linen", ["casual", "work", "travel"]],
    ["slouchy sweater", "sweater", "lambswool", ["casual", "travel"]],
    ["washed hoodie", "hoodie", "cotton", ["casual", "active"]],
    ["henley top", "top", "cotton", ["casual"]],
    ["pocket T-shirt", "t-shirt", "hemp", ["casual", "active"]],
    ["chunky cardigan", "cardigan", "lambswool", ["casual", "work"]],
    ["gauze blouse", "blouse", "cotton", ["work", "evening"], "women"],
    ["ribbed tank top", "top", "cotton", ["active", "casual"], "women"],
    ["camp-collar shirt", "shirt", "lyocell", ["evening", "travel"], "men"],
    ["brushed check shirt", "shirt", "cotton", ["casual", "work"], "men"],
  ],
  bottom: [
    ["drawstring pants", "pants", "linen", ["casual", "travel"]],
    ["loose jeans", "jeans", "denim", ["casual"]],
    ["corduroy pants", "pants", "cotton", ["work", "casual"]],
    ["easy shorts", "shorts", "cotton", ["active", "casual"]],
    ["soft wide-leg pants", "pants", "lyocell", ["work", "evening"], "women"],
    ["roomy chinos", "chinos", "cotton", ["work", "evening"], "men"],
  ],
  dress: [
    ["T-shirt dress", "dress", "cotton", ["casual", "active"], "women"],
    ["maxi dress", "dress", "linen", ["evening", "travel"], "women"],
    ["utility jumpsuit", "jumpsuit", "cotton", ["work", "casual"], "women"],
    ["unstructured suit", "suit", "cotton", ["work", "casual"], "men"],
    ["corduroy suit", "suit", "cotton", ["evening"], "men"],
    ["drawstring suit", "suit", "linen", ["travel"], "men"],
  ],
  outerwear: [
    ["chore jacket", "jacket", "cotton", ["work", "casual"]],
    ["trucker jacket", "jacket", "denim", ["casual", "evening"]],
    ["hooded parka", "parka", "recycled polyester", ["travel", "active"]],
    ["slouchy blazer", "blazer", "linen", ["work", "evening"]],
  ],
  shoes: [
    ["slip-on sneakers", "sneakers", "canvas", ["casual", "travel"]],
    ["footbed sandals", "sandals", "cork", ["casual", "travel"]],
    ["desert boots", "boots", "suede", ["work", "evening"]],
    ["trail shoes", "shoes", "recycled polyester", ["active", "travel"]],
  ],
  accessory: [
    ["slouchy tote bag", "bag", "canvas", ["casual", "work"]],
    ["bucket hat", "hat", "cotton", ["travel", "active"]],
    ["blanket scarf", "scarf", "lambswool", ["casual", "evening"]],
  ],
};
