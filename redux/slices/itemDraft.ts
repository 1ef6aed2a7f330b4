import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import type { ItemDraft } from "../../domain/model/capsuleItem";
import { itemAdded } from "./items";

export const itemDraft = createSlice({
  name: "itemDraft",
  initialState: null as ItemDraft | null,
  reducers: { draftKept: (_state, { payload }: PayloadAction<ItemDraft>) => payload },
  extraReducers: builder => builder.addCase(itemAdded, () => null),
});

export const { draftKept } = itemDraft.actions;
