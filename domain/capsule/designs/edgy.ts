import type { DesignTable } from "../design";

export const EDGY: DesignTable = {
  top: [
    ["graphic T-shirt", "t-shirt", "cotton", ["casual"]],
    ["open-knit sweater", "sweater", "cotton", ["casual", "evening"]],
    ["zip-front shirt", "shirt", "lyocell", ["work", "evening"]],
    ["cropped hoodie", "hoodie", "cotton", ["active", "casual"]],
    ["asymmetric top", "top", "viscose", ["evening", "work"]],
    ["ribbed turtleneck", "turtleneck", "merino", ["work", "travel"]],
    ["mesh top", "top", "nylon", ["evening"], "women"],
    ["corset top", "top", "cotton", ["evening"], "women"],
    ["longline T-shirt", "t-shirt", "cotton", ["casual", "active"], "men"],
    ["military shirt", "shirt", "cotton", ["work", "travel"], "men"],
  ],
  bottom: [
    ["coated jeans", "jeans", "denim", ["evening"]],
    ["cargo pants", "pants", "cotton", ["casual", "travel", "active"]],
    ["sharp cropped pants", "pants", "wool", ["work"]],
    ["distressed jeans", "jeans", "denim", ["casual"]],
    ["zip mini skirt", "skirt", "leather", ["evening"], "women"],
    ["utility shorts", "shorts", "nylon", ["active", "travel"], "men"],
  ],
  dress: [
    ["asymmetric dress", "dress", "viscose", ["evening", "work"], "women"],
    ["blazer dress", "dress", "wool", ["work", "evening"], "women"],
    ["zip-front jumpsuit", "jumpsuit", "denim", ["casual", "travel"], "women"],
    ["slim peak-lapel suit", "suit", "wool", ["evening"], "men"],
    ["boxy cropped suit", "suit", "wool", ["work"], "men"],
    ["zip-pocket suit", "suit", "nylon", ["travel", "casual"], "men"],
  ],
  outerwear: [
    ["biker jacket", "jacket", "leather", ["casual", "evening"]],
    ["bomber jacket", "jacket", "nylon", ["casual", "active", "travel"]],
    ["long military coat", "coat", "wool", ["work", "travel"]],
    ["strong-shoulder blazer", "blazer", "wool", ["work", "evening"]],
  ],
  shoes: [
    ["combat boots", "boots", "leather", ["casual", "travel"]],
    ["high-top sneakers", "sneakers", "canvas", ["casual", "active"]],
    ["lug-sole loafers", "loafers", "leather", ["work"]],
    ["pointed boots", "boots", "leather", ["evening", "work"]],
  ],
  accessory: [
    ["studded belt", "belt", "leather", ["evening"]],
    ["sling bag", "bag", "nylon", ["travel", "active", "casual"]],
    ["skinny scarf", "scarf", "viscose", ["work", "evening"]],
  ],
};
