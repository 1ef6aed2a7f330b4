import { createContext, useContext } from "react";
import type { Question } from "../utils/question";

/** Resolves once the dialog is gone: true, false, or null if it was closed with no answer. */
export type Ask = (question: Question) => Promise<boolean | null>;

export const AskContext = createContext<Ask | null>(null);

export function useAsk(): Ask {
  return useContext(AskContext)!;
}
