import { createSlice, original } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import type { IdeasCache } from "../../domain/model/ideas";
import { analysisCompleted, analysisDeleted } from "../actions";
import { profileChanged } from "./profile";

function without(state: IdeasCache[], id: string): IdeasCache[] {
  return original(state)!.filter(({ analysisId }) => analysisId !== id);
}

export const ideas = createSlice({
  name: "ideas",
  initialState: [] as IdeasCache[],
  reducers: {
    ideasMade: (state, { payload }: PayloadAction<IdeasCache>) => [
      ...without(state, payload.analysisId),
      payload,
    ],
  },
  extraReducers: builder =>
    builder
      .addCase(analysisCompleted, (state, { payload }) => without(state, payload.analysis.id))
      .addCase(analysisDeleted, (state, { payload }) => without(state, payload.id))
      // Tips and outfits follow the style and interests.
      .addCase(profileChanged, (state, { payload }) => (payload.style ? [] : state)),
});

export const { ideasMade } = ideas.actions;
