import type { DesignTable } from "../design";

export const MINIMAL: DesignTable = {
  top: [
    ["boxy T-shirt", "t-shirt", "cotton", ["casual", "active"]],
    ["hidden-placket shirt", "shirt", "cotton", ["work", "evening"]],
    ["mock-neck top", "top", "lyocell", ["work", "travel"]],
    ["seamless sweater", "sweater", "cashmere", ["work", "travel"]],
    ["fine turtleneck", "turtleneck", "merino", ["work", "evening"]],
    ["collarless shirt", "shirt", "linen", ["casual", "travel"]],
    ["square-neck top", "top", "cotton", ["evening", "active"], "women"],
    ["clean zip cardigan", "cardigan", "merino", ["casual", "active"], "men"],
  ],
  bottom: [
    ["wide-leg pants", "pants", "wool", ["work", "evening"]],
    ["tapered ankle pants", "pants", "cotton", ["work", "travel"]],
    ["raw-hem jeans", "jeans", "denim", ["casual"]],
    ["long tailored shorts", "shorts", "cotton", ["casual", "active"]],
    ["column skirt", "skirt", "viscose", ["work", "evening"], "women"],
    ["side-tab pants", "pants", "wool", ["evening"], "men"],
  ],
  dress: [
    ["slip dress", "dress", "silk", ["evening"], "women"],
    ["knit column dress", "dress", "merino", ["work", "travel"], "women"],
    ["shift dress", "dress", "linen", ["casual", "work"], "women"],
    ["one-button suit", "suit", "wool", ["work", "evening"], "men"],
    ["collarless suit", "suit", "cotton", ["evening", "casual"], "men"],
    ["shirt-jacket suit", "suit", "lyocell", ["travel", "casual"], "men"],
  ],
  outerwear: [
    ["collarless coat", "coat", "wool", ["work", "evening"]],
    ["longline blazer", "blazer", "wool", ["work", "evening"]],
    ["mac coat", "coat", "cotton", ["travel", "casual"]],
    ["boxy zip jacket", "jacket", "nylon", ["casual", "active"]],
  ],
  shoes: [
    ["low-profile sneakers", "sneakers", "leather", ["casual", "travel", "active"]],
    ["Chelsea boots", "boots", "leather", ["work", "casual"]],
    ["square-toe loafers", "loafers", "leather", ["work", "evening"]],
    ["single-strap sandals", "sandals", "leather", ["evening", "travel"]],
  ],
  accessory: [
    ["structured tote bag", "bag", "leather", ["work", "travel"]],
    ["plain long scarf", "scarf", "cashmere", ["casual", "evening"]],
    ["ribbed beanie", "beanie", "merino", ["active", "casual"]],
  ],
};
