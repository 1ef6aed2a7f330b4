import { useCallback, useRef, useState } from "react";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { AskDialog } from "../components/AskDialog";
import { AskContext } from "../hooks/useAsk";
import type { Ask } from "../hooks/useAsk";

/** Shows the one dialog that any screen may have open. */
export function Questions({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<ComponentProps<typeof AskDialog> & { id: number }>();
  const asked = useRef({ count: 0, isOpen: false }).current;
  const ask = useCallback<Ask>(
    async question => {
      if (asked.isOpen) {
        return null;
      }
      asked.isOpen = true;
      const answer = await new Promise<boolean | null>(onAnswer =>
        setDialog({ question, onAnswer, id: ++asked.count }),
      );
      asked.isOpen = false;
      setDialog(undefined);
      return answer;
    },
    [asked],
  );
  return (
    <AskContext value={ask}>
      {children}
      {dialog && (
        <AskDialog key={dialog.id} question={dialog.question} onAnswer={dialog.onAnswer} />
      )}
    </AskContext>
  );
}
