import { message } from "../domain/message";
import { useServices } from "./useServices";

export function useOpenLink(): (url: string) => Promise<void> {
  const { links, toast } = useServices();
  return url => links.open(url).catch(() => toast(message("shop.openFailed"), "error"));
}
