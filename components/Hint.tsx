import type { ReactElement } from "react";
import { Txt } from "./Txt";

/** A quiet line of help, or nothing. */
export function Hint({ text }: { text?: string }): ReactElement | null {
  return text ? (
    <Txt kind="small" quiet>
      {text}
    </Txt>
  ) : null;
}
