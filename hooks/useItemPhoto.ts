import { useEffect, useState } from "react";
import { useServices } from "./useServices";

/** A source for `Image`, or null while it loads and where there is no photo. */
export function useItemPhoto(name: string | null): string | null {
  const { itemPhotos } = useServices();
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    if (name) {
      itemPhotos.uri(name).then(
        uri => setFound({ name, uri }),
        () => setFound(undefined),
      );
    }
  }, [itemPhotos, name]);
  return found?.name === name ? found.uri : null;
}
