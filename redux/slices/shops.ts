import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import { DEFAULT_SHOP_PREFS } from "../../domain/model/shopPrefs";
import type { OwnShop, ShopPrefs } from "../../domain/model/shopPrefs";

const without = (ids: string[], id: string): string[] => ids.filter(other => other !== id);

export const shops = createSlice({
  name: "shops",
  initialState: DEFAULT_SHOP_PREFS,
  reducers: {
    shopPrefsChanged(
      state,
      { payload }: PayloadAction<Partial<Pick<ShopPrefs, "country" | "condition">>>,
    ) {
      Object.assign(state, payload);
    },
    /** A shop is pinned, hidden or neither. */
    shopMarked(state, { payload }: PayloadAction<{ id: string; as: "pinned" | "hidden" | null }>) {
      state.pinned = without(state.pinned, payload.id);
      state.hidden = without(state.hidden, payload.id);
      if (payload.as) {
        state[payload.as].push(payload.id);
      }
    },
    ownShopAdded(state, { payload }: PayloadAction<OwnShop>) {
      state.own.push(payload);
    },
    ownShopRemoved(state, { payload }: PayloadAction<string>) {
      state.own = state.own.filter(({ id }) => id !== payload);
      state.pinned = without(state.pinned, payload);
      state.hidden = without(state.hidden, payload);
    },
  },
});

export const { shopPrefsChanged, shopMarked, ownShopAdded, ownShopRemoved } = shops.actions;
