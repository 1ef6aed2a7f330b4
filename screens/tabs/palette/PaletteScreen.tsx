import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Cabinet } from "../../../components/Cabinet";
import { FolderTab } from "../../../components/FolderTab";
import { LinkRow } from "../../../components/LinkRow";
import { NoAnalysisYet } from "../../../components/NoAnalysisYet";
import { TabPage } from "../../../components/TabPage";
import { useAppSelector } from "../../../hooks/useAppSelector";
import { useGo } from "../../../hooks/useGo";
import { useStart } from "../../../hooks/useStart";
import { selectActiveAnalysis, selectPalette } from "../../../redux/selectors";
import { PaletteFolds } from "./PaletteFolds";

export function PaletteScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const start = useStart();
  const palette = useAppSelector(selectPalette);
  const analysis = useAppSelector(selectActiveAnalysis);
  const corner = <FolderTab label={t("palette.newAnalysis")} onPress={start.onStart} />;
  if (!palette || !analysis) {
    return (
      <TabPage title={t("app.tab.Palette")} corner={corner}>
        <Cabinet
          blocks={[{ label: t("palette.yourColors"), icon: "palette-outline", hue: "orchid" }]}
        >
          <NoAnalysisYet subject="fan" text={t("palette.empty")} {...start} />
        </Cabinet>
      </TabPage>
    );
  }

  const analysisId = analysis.id;
  return (
    <TabPage title={t(`common.subtype.${analysis.subtype}`)} corner={corner}>
      <Cabinet
        blocks={[
          {
            label: t("palette.check.title"),
            icon: "eyedropper-variant",
            hue: "orchid",
            onPress: () => go.to("ColorCheck"),
          },
          {
            label: t("palette.fabric.title"),
            icon: "fullscreen",
            hue: "olive",
            onPress: () => go.to("Fabric"),
          },
          {
            label: t("palette.share.title"),
            icon: "share-variant-outline",
            hue: "teal",
            onPress: () => go.to("SharePalette"),
          },
        ]}
      >
        <ScrollView>
          <PaletteFolds palette={palette} />
          <View className="p-3">
            <LinkRow
              icon="compare"
              label={t("palette.compare.with", {
                subtype: t(`common.subtype.${analysis.runnerUp.subtype}`),
              })}
              hint={t("palette.compare.hint")}
              onPress={() => go.to("Compare", { analysisId })}
            />
            <LinkRow
              icon="information-outline"
              label={t("app.result.why")}
              onPress={() => go.to("Result", { analysisId })}
            />
          </View>
        </ScrollView>
      </Cabinet>
    </TabPage>
  );
}
