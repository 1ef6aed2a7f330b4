import React from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { RETAILERS } from "../domain/shop/retailers";
import { searchUrl } from "../domain/shop/searchUrl";

/** A page with one link for each address, the least attested first, for a person to click through. */
export function linkSheet(): string {
  const shops = RETAILERS.flatMap(retailer =>
    retailer.sites.map(site => ({ ...retailer, ...site })),
  );
  const rows = shops
    .sort((a, b) => b.grade.localeCompare(a.grade))
    .map(shop => {
      const category = shop.categories[0];
      const query = category === "makeup" ? "pink lipstick" : "blue shirt";
      const url = searchUrl(shop, query, { category, department: "women", color: "blue" });
      return (
        <tr key={shop.id + shop.region}>
          <td>
            <input type="checkbox" aria-label="Checked" />
          </td>
          <td>{shop.grade}</td>
          <td>{shop.name}</td>
          <td>{shop.region}</td>
          <td>
            <a href={url} target="_blank" rel="noreferrer">
              {url}
            </a>
          </td>
        </tr>
      );
    });
  return `<!doctype html>${renderToStaticMarkup(
    <html lang="en">
      <meta charSet="utf-8" />
      <title>Shop links to check</title>
      <h1>Shop links to check</h1>
      <p>
        These addresses come from public sources and have not been opened by us. Each should show
        blue shirts for women, or pink lipstick. Grade A had a dated check by another project, B has
        two or more sources, and C has one, or sources that disagree.
      </p>
      <table cellPadding={4}>
        <tbody>{rows}</tbody>
      </table>
    </html>,
  )}`;
}
