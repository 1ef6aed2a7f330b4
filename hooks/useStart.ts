import { useGo } from "./useGo";

/** The two ways to a first palette, for the tabs' empty states. */
export function useStart(): { onStart(): void; onChoose(): void } {
  const go = useGo();
  return { onStart: () => go.to("Capture"), onChoose: () => go.to("ChooseSeason") };
}
