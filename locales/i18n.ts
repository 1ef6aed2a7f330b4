import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import account from "./en/account.json";
import app from "./en/app.json";
import capsule from "./en/capsule.json";
import color from "./en/color.json";
import common from "./en/common.json";
import ideas from "./en/ideas.json";
import palette from "./en/palette.json";
import photoError from "./en/photoError.json";
import reading from "./en/reading.json";
import shop from "./en/shop.json";

const en = { account, app, capsule, color, common, ideas, palette, photoError, reading, shop };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // Text components show strings as they are, so HTML escaping would only garble them.
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`No text for ${key}`),
});
