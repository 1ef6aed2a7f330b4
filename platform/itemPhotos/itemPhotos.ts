import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  readFile,
  unlink,
  writeFile,
} from "@dr.pogodin/react-native-fs";
import type { ItemPhotos } from "./types";

/** iOS moves this folder at every update, which is why only file names are saved. */
const FOLDER = `${DocumentDirectoryPath}/item-photos`;
const pathOf = (name: string): string => `${FOLDER}/${name}`;

export const itemPhotos: ItemPhotos = {
  async write(name, base64) {
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    await writeFile(pathOf(name), base64, "base64");
  },
  read: async name => ((await exists(pathOf(name))) ? readFile(pathOf(name), "base64") : null),
  uri: async name => ((await exists(pathOf(name))) ? `file://${encodeURI(pathOf(name))}` : null),
  list: async () => ((await exists(FOLDER)) ? (await readDir(FOLDER)).map(({ name }) => name) : []),
  async remove(name) {
    if (await exists(pathOf(name))) {
      await unlink(pathOf(name));
    }
  },
};
