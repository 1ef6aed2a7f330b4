import { createSlice, original } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import { isInCapsule, isUsersOwn, madeVegan } from "../../domain/capsule/wardrobe";
import type { CapsuleItem } from "../../domain/model/capsuleItem";
import { analysisDeleted } from "../actions";
import { profileChanged } from "./profile";

// Reducers here search `original(state)`, which spares Immer a proxy for every row.
export const items = createSlice({
  name: "items",
  initialState: [] as CapsuleItem[],
  reducers: {
    itemAdded(state, { payload }: PayloadAction<CapsuleItem>) {
      state.push(payload);
    },
    itemChanged: (state, { payload }: PayloadAction<Partial<CapsuleItem> & { id: string }>) =>
      original(state)!.map(item => (item.id === payload.id ? { ...item, ...payload } : item)),
    ownItemDeleted: (state, { payload }: PayloadAction<string>) =>
      original(state)!.filter(({ id, origin }) => id !== payload || origin !== "user"),
    suggestionsReplaced: (
      state,
      { payload }: PayloadAction<{ analysisId: string; fresh: CapsuleItem[] }>,
    ) => [
      ...original(state)!.filter(
        item => isUsersOwn(item) || !isInCapsule(item, payload.analysisId),
      ),
      ...payload.fresh,
    ],
  },
  extraReducers: builder =>
    builder
      .addCase(analysisDeleted, (state, { payload }) =>
        original(state)!.filter(item => isUsersOwn(item) || item.analysisId !== payload.id),
      )
      .addCase(profileChanged, (state, { payload }) =>
        payload.veganOnly ? original(state)!.map(madeVegan) : state,
      ),
});

export const { itemAdded, itemChanged, ownItemDeleted, suggestionsReplaced } = items.actions;
