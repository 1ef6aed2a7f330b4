import { message } from "../domain/message";
import { useServices } from "./useServices";

/** Copies text and says how it went. */
export function useCopy(): (text: string) => Promise<void> {
  const { clipboard, toast } = useServices();
  return text =>
    clipboard.copy(text).then(
      () => toast(message("common.copied"), "info"),
      () => toast(message("common.copyFailed"), "error"),
    );
}
