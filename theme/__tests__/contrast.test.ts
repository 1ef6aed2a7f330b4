import { wcagContrast } from "culori";
import { DARK, HUES, INK, LIGHT, WARNING } from "../tokens";

test.each([
  ["light", LIGHT],
  ["dark", DARK],
])("every ink on every ground meets WCAG AA in %s", (_name, colors) => {
  const inks = ["text", "quiet", "teal", "olive", "orchid", "error"];
  const pairs = [
    ...inks.flatMap(ink => ["page", "card", "tray"].map(ground => [colors[ink], colors[ground]])),
    ...["text", "quiet", "teal"].map(ink => [colors[ink], colors.wash]),
    ...["teal", "olive", "error"].map(ground => [colors.onAction, colors[ground]]),
    ...[...Object.values(HUES), WARNING].map(ground => [INK, ground]),
  ];
  expect(pairs.filter(([ink, ground]) => wcagContrast(ink, ground) < 4.5)).toEqual([]);
});
