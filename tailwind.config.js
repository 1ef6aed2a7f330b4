const { HUES, RADII, SIZES } = require("./theme/tokens");

const inPixels = sizes =>
  Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));
const steps = Array.from({ length: 49 }, (_, i) => [i / 2, i * 2]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ["./App.tsx", "./{components,routers,screens}/**/*.tsx"],
  presets: [require("nativewind/preset")],
  theme: {
    // In pixels, so that large text does not also blow up every margin.
    spacing: inPixels({ ...Object.fromEntries(steps), ...SIZES }),
    extend: { colors: HUES, borderRadius: inPixels(RADII) },
  },
};
