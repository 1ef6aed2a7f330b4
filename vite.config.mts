import { fileURLToPath } from "node:url";
import tailwind from "tailwindcss";
import { defineConfig } from "vite";
import type { Plugin } from "vite";
import { rnw } from "vite-plugin-rnw";

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** The color wheel loads its pictures the Metro way, where `require` gives the address itself. */
const wheelImages: Plugin = {
  name: "wheel-images",
  enforce: "pre",
  transform: {
    filter: { id: /react-native-wheel-color-picker\/ColorPicker\.js$/ },
    handler: code =>
      code.replace(/require\(('[^']+\.png')\)/g, "new URL($1, import.meta.url).href"),
  },
};

export default defineConfig({
  root: here("web"),
  plugins: [
    wheelImages,
    rnw({ jsxImportSource: "nativewind", babel: { plugins: ["react-native-worklets/plugin"] } }),
  ],
  resolve: {
    alias: {
      "react-native-linear-gradient": here("web/LinearGradient.tsx"),
    },
  },
  css: { postcss: { plugins: [tailwind(here("tailwind.config.js"))] } },
  build: {
    outDir: here("dist/web"),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {
      onwarn(warning) {
        // The plugin turns a missing export into undefined, which would fail only at run time.
        if (warning.code === "SHIMMED_EXPORT") {
          throw new Error(warning.message);
        }
      },
    },
  },
});
