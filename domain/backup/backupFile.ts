import * as z from "zod";
import { isComplete } from "../model/analysis";
import { photoNameSchema } from "../model/capsuleItem";
import { openSaved } from "../model/migrate";
import { GROUPS } from "../model/paletteColor";
import { FORMAT_VERSION } from "../model/savedData";
import type { SavedData } from "../model/savedData";

const APP = "color-analysis-wardrobe";
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

export interface Backup {
  data: SavedData;
  /** Item photos as base64 JPEG, by file name. */
  photos: Record<string, string>;
}

export type BackupProblem =
  "empty" | "notABackup" | "notUtf8" | "cutOff" | "newer" | "damaged" | "tooLarge";

const headSchema = z.object({
  app: z.literal(APP),
  version: z.int().min(1),
  data: z.unknown().optional(),
  photos: z.unknown().optional(),
});
// A pattern with no groups, which no engine has to backtrack through on a large photo.
const photosSchema = z.record(photoNameSchema, z.string().regex(/^\/9j\/[A-Za-z0-9+/]*={0,2}$/));

export function writeBackup(backup: Backup, createdAt: string): string {
  return JSON.stringify({ app: APP, version: FORMAT_VERSION, createdAt, ...backup }, null, 1);
}

/** Rows that are each valid can still contradict one another after a hand edit. */
function holdsTogether({ profile, analyses, paletteColors, items }: SavedData): boolean {
  const ids = [...analyses, ...items].map(({ id }) => id);
  const groups = new Set(paletteColors.map(({ analysisId, group }) => `${analysisId} ${group}`));
  const complete = analyses.filter(isComplete).map(({ id }) => id);
  return (
    profile !== null &&
    new Set(ids).size === ids.length &&
    (profile.activeAnalysisId === null || complete.includes(profile.activeAnalysisId)) &&
    complete.every(id => GROUPS.every(group => groups.has(`${id} ${group}`)))
  );
}

export function readBackup(file: string): Backup | { problem: BackupProblem } {
  // `trim` also takes off a byte-order mark.
  const text = file.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    const start = text.slice(0, 200);
    if (start.replaceAll("\0", "").includes(APP)) {
      return {
        problem: start.includes("\0") ? "notUtf8" : text.endsWith("\n}") ? "damaged" : "cutOff",
      };
    }
    return { problem: text === "" ? "empty" : "notABackup" };
  }
  const head = headSchema.safeParse(json);
  if (!head.success) {
    return { problem: "notABackup" };
  }
  const opened = openSaved(head.data.version, head.data.data);
  if ("problem" in opened) {
    return opened;
  }
  const photos = photosSchema.safeParse(head.data.photos);
  return photos.success && holdsTogether(opened.data)
    ? { data: opened.data, photos: photos.data }
    : { problem: "damaged" };
}
