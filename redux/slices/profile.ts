import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import type { Profile } from "../../domain/model/profile";
import { analysisCompleted, analysisDeleted } from "../actions";

export const profile = createSlice({
  name: "profile",
  initialState: null as Profile | null,
  reducers: {
    profileCreated: (state, { payload }: PayloadAction<Profile>) => state ?? payload,
    profileChanged: (state, { payload }: PayloadAction<Partial<Profile>>) =>
      state && { ...state, ...payload },
  },
  extraReducers: builder =>
    builder
      .addCase(
        analysisCompleted,
        (state, { payload }) => state && { ...state, activeAnalysisId: payload.analysis.id },
      )
      .addCase(
        analysisDeleted,
        (state, { payload }) => state && { ...state, activeAnalysisId: payload.nextActiveId },
      ),
});

export const { profileCreated, profileChanged } = profile.actions;
