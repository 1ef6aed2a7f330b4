import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

export const folds = createSlice({
  name: "folds",
  initialState: {} as Record<string, boolean>,
  reducers: {
    foldSet(state, { payload }: PayloadAction<{ id: string; open: boolean }>) {
      state[payload.id] = payload.open;
    },
  },
});

export const { foldSet } = folds.actions;
