import * as z from "zod";
import { openSaved } from "../../domain/model/migrate";
import { FORMAT_VERSION } from "../../domain/model/savedData";
import type { SavedData } from "../../domain/model/savedData";
import type { KeyValueStore } from "../../platform/storage/types";

/**
 * Saved data is one index key and many pages of rows. A save writes changed pages under new keys,
 * then the index, so a restart at any point finds either all of the old data or all of the new.
 */
const INDEX = "wardrobe:index";
const PAGE = "wardrobe:page:";
const UNREADABLE = "unreadable:";
/** Even with every field at its limit, a page stays far below Android's 2 MB for a row. */
const PAGE_ROWS = 50;

const indexSchema = z.object({
  version: z.int().min(1),
  values: z.record(z.string(), z.unknown()),
  pages: z.record(z.string(), z.array(z.string())),
});

interface Page {
  key: string;
  rows: readonly unknown[];
}

export type ReadProblem = "unreadable" | "damaged" | "newer";

export interface Vault {
  /** What was read at launch. Null on a fresh install, and once erased. */
  data: SavedData | null;
  /** Saves are applied in the order asked. Rejects if this one did not take. */
  save(data: SavedData): Promise<void>;
  /** Removes every key. */
  erase(): Promise<void>;
}

function sameRows(a: readonly unknown[], b: readonly unknown[]): boolean {
  return a.length === b.length && a.every((row, i) => row === b[i]);
}

function paginate(rows: readonly unknown[]): unknown[][] {
  return Array.from({ length: Math.ceil(rows.length / PAGE_ROWS) }, (_, i) =>
    rows.slice(i * PAGE_ROWS, (i + 1) * PAGE_ROWS),
  );
}

function vaultOver(
  storage: KeyValueStore,
  keys: readonly string[],
  found: { data: SavedData; index: string; pages: Record<string, Page[]> } | null,
): Vault {
  let pages = found?.pages ?? {};
  let lastIndex = found?.index ?? null;
  const stored = new Set(keys.filter(key => key.startsWith(PAGE)));
  let counter = Math.max(0, ...[...stored].map(key => Number(key.slice(PAGE.length)) || 0));
  let queue: Promise<unknown> = Promise.resolve();

  const inTurn = (job: () => Promise<void>): Promise<void> => {
    const done = queue.then(job);
    queue = done.catch(() => undefined);
    return done;
  };
  const writeIndex = async (index: Omit<z.infer<typeof indexSchema>, "version">): Promise<void> => {
    const text = JSON.stringify({ version: FORMAT_VERSION, ...index });
    if (text !== lastIndex) {
      await storage.set(INDEX, text);
      lastIndex = text;
    }
  };
  const dropUnusedPages = async (): Promise<void> => {
    const used = new Set(Object.values(pages).flatMap(list => list.map(({ key }) => key)));
    const unused = [...stored].filter(key => !used.has(key));
    if (unused.length > 0) {
      await storage.remove(unused);
      unused.forEach(key => stored.delete(key));
    }
  };

  async function write(data: SavedData): Promise<void> {
    const next: Record<string, Page[]> = {};
    const values: Record<string, unknown> = {};
    if (lastIndex === null) {
      // Pages with no index would read as damage.
      await writeIndex({ values, pages: {} });
    }
    for (const [name, value] of Object.entries(data)) {
      if (!Array.isArray(value)) {
        values[name] = value;
        continue;
      }
      next[name] = [];
      for (const rows of paginate(value)) {
        let page = pages[name]?.[next[name].length];
        if (!page || !sameRows(page.rows, rows)) {
          page = { key: `${PAGE}${++counter}`, rows };
          stored.add(page.key);
          await storage.set(page.key, JSON.stringify(rows));
        }
        next[name].push(page);
      }
    }
    const pageKeys = Object.entries(next).map(([name, list]) => [name, list.map(({ key }) => key)]);
    await writeIndex({ values, pages: Object.fromEntries(pageKeys) });
    pages = next;
  }

  const vault: Vault = {
    data: found?.data ?? null,
    save: data =>
      inTurn(async () => {
        // Before Welcome is answered, and after Delete all data, there is nothing to keep.
        if (data.profile) {
          // A page that could not be dropped does no harm, and goes with the next save.
          await write(data).finally(() => dropUnusedPages().catch(() => undefined));
        }
      }),
    erase: () =>
      inTurn(async () => {
        vault.data = null;
        await writeIndex({ values: {}, pages: {} });
        pages = {};
        await storage.remove((await storage.keys()).filter(key => key !== INDEX));
        await storage.remove([INDEX]);
        stored.clear();
        lastIndex = null;
      }),
  };
  return vault;
}

/** Nothing can be written except through the vault, and there is no vault until a read succeeds. */
export async function openVault(storage: KeyValueStore): Promise<Vault | { problem: ReadProblem }> {
  let keys: readonly string[];
  let texts: Map<string, string | null>;
  try {
    keys = await storage.keys();
    const ours = keys.filter(key => key === INDEX || key.startsWith(PAGE));
    texts = new Map(
      await Promise.all(ours.map(async key => [key, await storage.get(key)] as const)),
    );
  } catch {
    return { problem: "unreadable" };
  }
  if (texts.size === 0) {
    return vaultOver(storage, keys, null);
  }
  try {
    const parse = (key: string): unknown => JSON.parse(texts.get(key) ?? "");
    const { version } = indexSchema.pick({ version: true }).parse(parse(INDEX));
    if (version > FORMAT_VERSION) {
      return { problem: "newer" };
    }
    const index = indexSchema.parse(parse(INDEX));
    if (Object.keys(index.values).length === 0) {
      return vaultOver(storage, keys, null);
    }
    const lists = Object.entries(index.pages);
    const rows = lists.map(([name, list]) => [name, list.flatMap(parse)]);
    const opened = openSaved(version, { ...index.values, ...Object.fromEntries(rows) });
    if ("problem" in opened) {
      return opened;
    }
    const pagesOf = (name: string, list: string[]): Page[] =>
      paginate(opened.data[name as "items"]).map((page, i) => ({ key: list[i], rows: page }));
    // Migrated rows differ from their stored pages, so all of them are written again.
    const current = version === FORMAT_VERSION ? lists : [];
    return vaultOver(storage, keys, {
      data: opened.data,
      index: texts.get(INDEX)!,
      pages: Object.fromEntries(current.map(([name, list]) => [name, pagesOf(name, list)])),
    });
  } catch {
    return { problem: "damaged" };
  }
}

/** Start over: moves what could not be opened to other keys, where a later release could mend it. */
export async function setAside(storage: KeyValueStore): Promise<void> {
  const keys = (await storage.keys()).filter(key => key === INDEX || key.startsWith(PAGE));
  for (const key of keys) {
    const text = await storage.get(key).catch(() => null);
    if (text !== null) {
      await storage.set(UNREADABLE + key, text).catch(() => undefined);
    }
  }
  await storage.remove(keys);
}
