import { URL, URLSearchParams } from "whatwg-url-minimum";
import { SPACE_STYLES, urlTemplateSchema } from "../model/shopPrefs";
import type { OwnShop } from "../model/shopPrefs";
import { tidyQuery } from "./searchUrl";
import { isTracking } from "./tracking";

export type LearnedShop = Pick<OwnShop, "searchUrlTemplate" | "spaceAs">;
export type ShopProblem =
  "notAnAddress" | "notHttps" | "hasLogin" | "tooLong" | "noWords" | "wordsNotFound";

const MAX_ADDRESS = 4000;
/** Stands for the query while the address is taken apart, since braces would be encoded. */
const SLOT = "QUERYSLOT";

/** Text as a shop may have rewritten it: other case, other marks between the words. */
function loose(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’"]/g, "")
    .replace(/[\s+_-]+/g, " ")
    .trim();
}

function decode(part: string): string {
  return new URLSearchParams(`v=${part.replaceAll("&", "%26")}`).get("v") ?? "";
}

function parse(pasted: string): URL | null {
  // A share sheet puts words around the address, and an address bar leaves the scheme off.
  const address = /[a-z][a-z0-9+.-]*:\/\/[^\s<>"]+/i.exec(pasted)?.[0] ?? pasted.trim();
  const whole = /^[a-z][a-z0-9+-]*:(?!\d)/i.test(address) ? address : `https://${address}`;
  return URL.canParse(whole) ? new URL(whole) : null;
}

/** Turns the address of a search that the user made into a template for any search. */
export function learnShop(
  pasted: string,
  searchedFor: string,
): LearnedShop | { problem: ShopProblem } {
  if (pasted.length > MAX_ADDRESS) {
    return { problem: "tooLong" };
  }
  const url = parse(tidyQuery(pasted));
  const words = loose(tidyQuery(searchedFor));
  if (!url) {
    return { problem: "notAnAddress" };
  }
  if (url.protocol !== "https:") {
    return { problem: "notHttps" };
  }
  if (url.username || url.password) {
    return { problem: "hasLogin" };
  }
  if (!words) {
    return { problem: "noWords" };
  }

  let spaceAs: OwnShop["spaceAs"] | undefined;
  const isQuery = (part: string): boolean => {
    const matches = loose(decode(part)) === words;
    if (matches) {
      spaceAs ??= SPACE_STYLES.find(style => part.includes(style)) ?? "%20";
    }
    return matches;
  };
  const parameters = (text: string): string =>
    text
      .split("&")
      .flatMap(pair => {
        const [name, value = ""] = pair.split(/[=](.*)/);
        if (!/^utm_/i.test(name) && isQuery(value)) {
          return `${name}=${SLOT}`;
        }
        // A leftover of the old search, such as what was typed so far, would skew a new one.
        const isStale =
          loose(decode(value)).includes(words) || /^(page|p|start|offset)$/i.test(name);
        return !pair || isStale || isTracking(decode(name), decode(value)) ? [] : pair;
      })
      .join("&");
  const path = (text: string): string =>
    text
      .split("/")
      .map(part => part.replace(/;.*/, ""))
      .filter(part => !part.startsWith("ref="))
      .map(part =>
        part.replace(/^(.*?)(\.html?)?$/, (all, stem, end = "") =>
          isQuery(stem) ? SLOT + end : all,
        ),
      )
      .join("/");

  const search = parameters(url.search.slice(1));
  // Some shops keep their search after the "#". Any other fragment is dropped.
  const [route, routeSearch] = url.hash.slice(1).split("?");
  const fragment = route.includes("=")
    ? parameters(route)
    : [path(route), routeSearch && parameters(routeSearch)].filter(Boolean).join("?");
  const rest = [
    path(url.pathname),
    search && `?${search}`,
    fragment.includes(SLOT) ? `#${fragment}` : "",
  ]
    .join("")
    .replace(/[^\w\-.~:/?#@!$&'()*+,;=%]|%(?![0-9a-f]{2})/gi, encodeURIComponent)
    .replaceAll(SLOT, "{query}");
  if (!spaceAs) {
    return { problem: "wordsNotFound" };
  }
  const template = urlTemplateSchema.safeParse(`https://${url.host}${rest}`);
  return template.success
    ? { searchUrlTemplate: template.data, spaceAs }
    : { problem: "notAnAddress" };
}
