import { StackActions, useNavigation } from "@react-navigation/native";
import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native";
import { useMemo } from "react";
import type { NamedColor } from "../domain/model/paletteColor";
import type { ShopRequest } from "../domain/shop/shopRequest";

export type TabParams = Record<"Palette" | "Capsule" | "Ideas" | "History" | "Settings", undefined>;

export type StackParams = {
  Welcome: undefined;
  FirstPreferences: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Preferences: undefined;
  Capture: undefined;
  Analyzing: undefined;
  Result: { analysisId: string; readOnly?: boolean };
  Compare: { analysisId: string };
  ChooseSeason: undefined;
  ColorDetail: NamedColor;
  Fabric: NamedColor | undefined;
  ColorCheck: undefined;
  SharePalette: undefined;
  Shop: ShopRequest;
  MyShops: undefined;
  AddShop: undefined;
  ItemDetail: { itemId: string };
  AddItem: undefined;
  Privacy: undefined;
};

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}

type Open = <Name extends keyof StackParams>(
  name: Name,
  ...params: undefined extends StackParams[Name] ? [StackParams[Name]?] : [StackParams[Name]]
) => void;

interface Go {
  to: Open;
  /** Opens a screen in this one's place. */
  instead: Open;
  /** Closes every stack screen, then opens this one over the tabs. */
  overTabs: Open;
  toTab(name: keyof TabParams): void;
  back(): void;
}

/** Navigation. A screen that is already being left cannot navigate, so a double tap acts once. */
export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(() => {
    const act = (...actions: Parameters<typeof navigation.dispatch>[0][]): void => {
      if (navigation.isFocused()) {
        actions.forEach(action => navigation.dispatch(action));
      }
    };
    const root = navigation.getParent() ?? navigation;
    return {
      to: (name, ...[params]) => act(StackActions.push(name, params)),
      instead: (name, ...[params]) => act(StackActions.replace(name, params)),
      overTabs(name, ...[params]) {
        const state = root.getState()!;
        const routes = [state.routes[0], { name, params }];
        act({ type: "RESET", payload: { index: 1, routes }, target: state.key });
      },
      toTab: screen => act(StackActions.popTo("Tabs", { screen })),
      back: () => act(StackActions.pop()),
    };
  }, [navigation]);
}
