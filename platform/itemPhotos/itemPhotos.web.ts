import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import type { ItemPhotos } from "./types";

/** IndexedDB, since localStorage has room for only a few photos. */
const photos = createAsyncStorage("item-photos");

export const itemPhotos: ItemPhotos = {
  write: (name, base64) => photos.setItem(name, base64),
  read: name => photos.getItem(name),
  async uri(name) {
    const base64 = await photos.getItem(name);
    return base64 && `data:image/jpeg;base64,${base64}`;
  },
  list: () => photos.getAllKeys(),
  remove: name => photos.removeItem(name),
};
