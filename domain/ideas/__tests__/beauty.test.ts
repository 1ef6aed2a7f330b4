import { toLab } from "../../color/convert";
import { SEASONS } from "../../model/seasons";
import { hairShadesFor, makeupFor } from "../beauty";

const lightness = shades => shades.reduce((sum, { hex }) => sum + toLab(hex).l, 0) / shades.length;

test.each(SEASONS)("%s shades deepen with the skin and the hair", season => {
  const [light, medium, deep] = ["#F0CDBA", "#B07D58", "#4E2F22"].map(skin =>
    lightness(makeupFor(season, skin)),
  );
  expect(light).toBeGreaterThan(medium);
  expect(medium).toBeGreaterThan(deep);
  expect(lightness(hairShadesFor(season, "#C9A870"))).toBeGreaterThan(
    lightness(hairShadesFor(season, "#1B1716")),
  );
});
