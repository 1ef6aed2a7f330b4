import { getI18n } from "react-i18next";

interface Keyed {
  key: string;
  values?: Record<string, string | number | Keyed>;
}

/** Words a message from the domain, and any messages nested in its values. */
export function say({ key, values = {} }: Keyed): string {
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === "object" ? say(value) : value,
    ]),
  );
  const translate = getI18n().t as (key: string, options: object) => string;
  return translate(key, { replace, count: replace.count });
}
