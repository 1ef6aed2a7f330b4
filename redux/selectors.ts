import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { isInCapsule } from "../domain/capsule/wardrobe";
import { isComplete } from "../domain/model/analysis";
import type { Analysis, CompleteAnalysis } from "../domain/model/analysis";
import type { IdeasCache } from "../domain/model/ideas";
import { DEFAULT_PREFERENCES } from "../domain/model/profile";
import type { Preferences } from "../domain/model/profile";
import { makePalette } from "../domain/palette/makePalette";
import type { Palette } from "../domain/palette/makePalette";
import type { RootState } from "./rootReducer";

const derive = createSelector.withTypes<RootState>();
/** The default cache would keep the results for deleted data in memory. */
const LATEST = { memoize: lruMemoize, argsMemoize: lruMemoize };

export const selectActiveId = (state: RootState): string | null =>
  state.profile?.activeAnalysisId ?? null;

export const selectPreferences = (state: RootState): Preferences =>
  state.profile ?? DEFAULT_PREFERENCES;

export function findComplete(
  analyses: readonly Analysis[],
  id: string | null,
): CompleteAnalysis | null {
  const found = analyses.find(analysis => analysis.id === id);
  return found && isComplete(found) ? found : null;
}

export const selectActiveAnalysis = derive(
  [state => state.analyses, selectActiveId],
  findComplete,
  LATEST,
);

export const selectHistory = derive(
  [state => state.analyses],
  analyses => analyses.filter(({ status }) => status !== "pending").reverse(),
  LATEST,
);

/** The three groups are the stored rows, so they stay as the user first saw them. */
export const selectPalette = derive(
  [selectActiveAnalysis, state => state.paletteColors],
  (analysis, rows): Palette | null => {
    if (!analysis) {
      return null;
    }
    const colors = rows
      .filter(row => row.analysisId === analysis.id)
      .sort((a, b) => a.order - b.order);
    return { ...makePalette(analysis.subtype, analysis.contrastGap), colors };
  },
  LATEST,
);

export const selectCapsule = derive(
  [state => state.items, selectActiveId],
  (items, activeId) => items.filter(item => isInCapsule(item, activeId)),
  LATEST,
);

/** Built means that this analysis has had its suggestions, or that owned ones fill the size. */
export const selectIsCapsuleBuilt = derive(
  [selectCapsule, selectActiveId, state => selectPreferences(state).capsuleSize],
  (capsule, activeId, size) => {
    const suggested = capsule.filter(({ origin }) => origin === "suggested");
    return suggested.length >= size || suggested.some(({ analysisId }) => analysisId === activeId);
  },
  LATEST,
);

export const selectIdeas = (state: RootState): IdeasCache | null =>
  state.ideas.find(({ analysisId }) => analysisId === selectActiveId(state)) ?? null;
