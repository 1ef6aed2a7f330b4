import { NavigationContainer } from "@react-navigation/native";
import type { LinkingOptions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, useState } from "react";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { useAppSelector } from "../hooks/useAppSelector";
import type { StackParams } from "../hooks/useGo";
import { useReportCrash } from "../hooks/useReportCrash";
import { AddItemScreen } from "../screens/stack/AddItemScreen";
import { AddShopScreen } from "../screens/stack/AddShopScreen";
import { AnalyzingScreen } from "../screens/stack/AnalyzingScreen";
import { CaptureScreen } from "../screens/stack/CaptureScreen";
import { ChooseSeasonScreen } from "../screens/stack/ChooseSeasonScreen";
import { ColorCheckScreen } from "../screens/stack/colorCheck/ColorCheckScreen";
import { ColorDetailScreen } from "../screens/stack/ColorDetailScreen";
import { CompareScreen } from "../screens/stack/CompareScreen";
import { CrashScreen } from "../screens/stack/CrashScreen";
import { FabricScreen } from "../screens/stack/FabricScreen";
import { ItemDetailScreen } from "../screens/stack/ItemDetailScreen";
import { MyShopsScreen } from "../screens/stack/MyShopsScreen";
import { PreferencesScreen } from "../screens/stack/PreferencesScreen";
import { PrivacyScreen } from "../screens/stack/PrivacyScreen";
import { ResultScreen } from "../screens/stack/result/ResultScreen";
import { SharePaletteScreen } from "../screens/stack/sharePalette/SharePaletteScreen";
import { ShopScreen } from "../screens/stack/shop/ShopScreen";
import { WelcomeScreen } from "../screens/stack/WelcomeScreen";
import { navigationTheme } from "../theme/libraryThemes";
import { useColors } from "../theme/useColors";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackParams>();

/** Gives the browser's Back button a history. An address names screens only, and opens none. */
const HISTORY: LinkingOptions<StackParams> = {
  prefixes: [],
  getInitialURL: () => null,
  getStateFromPath: () => undefined,
  getPathFromState: ({ routes }) => `/?at=${routes.map(({ name }) => name).join(".")}`,
};
const AFTER_FIRST_SAVE = { index: 1, routes: [{ name: "Tabs" }, { name: "Capture" }] };
const SHEET = {
  presentation: "containedTransparentModal",
  animation: "none",
  contentStyle: { backgroundColor: "transparent" },
} as const;

const crashScreen = (recover: () => void): ReactElement => <CrashScreen onRecover={recover} />;

export function RootStack(): ReactElement {
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const animation = useReducedMotion() ? "none" : "default";
  const reportCrash = useReportCrash();
  const phase = useAppSelector(({ profile }) =>
    !profile ? "welcome" : profile.hasPreferences ? "main" : "setup",
  );
  const [isFirstRun, setFirstRun] = useState(false);
  if (phase === "setup" && !isFirstRun) {
    setFirstRun(true);
  }

  return (
    <ErrorBoundary onError={reportCrash} fallback={crashScreen}>
      <NavigationContainer
        key={phase}
        theme={theme}
        linking={HISTORY}
        documentTitle={{ enabled: false }}
        initialState={phase === "main" && isFirstRun ? AFTER_FIRST_SAVE : undefined}
        onReady={() => phase === "main" && setFirstRun(false)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          {phase === "welcome" && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
          {phase === "setup" && (
            <Stack.Screen name="FirstPreferences" component={PreferencesScreen} />
          )}
          {phase === "main" && (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Preferences" component={PreferencesScreen} />
              <Stack.Screen name="Capture" component={CaptureScreen} />
              <Stack.Screen name="Analyzing" component={AnalyzingScreen} />
              <Stack.Screen name="Result" component={ResultScreen} />
              <Stack.Screen name="Compare" component={CompareScreen} />
              <Stack.Screen name="ChooseSeason" component={ChooseSeasonScreen} />
              <Stack.Screen name="ColorDetail" component={ColorDetailScreen} />
              <Stack.Screen name="Fabric" component={FabricScreen} />
              <Stack.Screen name="ColorCheck" component={ColorCheckScreen} />
              <Stack.Screen name="SharePalette" component={SharePaletteScreen} />
              <Stack.Screen name="MyShops" component={MyShopsScreen} />
              <Stack.Screen name="AddShop" component={AddShopScreen} />
              <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
              <Stack.Screen name="AddItem" component={AddItemScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              <Stack.Screen name="Shop" component={ShopScreen} options={SHEET} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
