import type { Links } from "./types";

export const links: Links = {
  async open(url) {
    // With "noopener" a blocked pop-up could not be told from an opened one, so the tie is cut after.
    const tab = window.open(url, "_blank");
    if (!tab) {
      throw new Error("The browser blocked the new tab");
    }
    tab.opener = null;
  },
};
