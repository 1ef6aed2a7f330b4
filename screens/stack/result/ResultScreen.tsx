import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Bullets } from "../../../components/Bullets";
import { Card } from "../../../components/Card";
import { ColorStrip } from "../../../components/ColorStrip";
import { LinkRow } from "../../../components/LinkRow";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";
import { PillButton } from "../../../components/PillButton";
import { Section } from "../../../components/Section";
import { Tile } from "../../../components/Tile";
import { TileGrid } from "../../../components/TileGrid";
import { Txt } from "../../../components/Txt";
import { isDoubtful } from "../../../domain/model/reading";
import { useAppDispatch } from "../../../hooks/useAppDispatch";
import { useAppSelector } from "../../../hooks/useAppSelector";
import { useGo } from "../../../hooks/useGo";
import type { ScreenProps } from "../../../hooks/useGo";
import { activateAnalysis } from "../../../redux/analysis/results";
import { buildCapsule } from "../../../redux/capsule/suggestions";
import { findComplete, selectActiveId } from "../../../redux/selectors";
import { HairCorrection } from "./HairCorrection";
import { ResultSummary } from "./ResultSummary";

export function ResultScreen({ route }: ScreenProps<"Result">): ReactElement {
  const { analysisId, readOnly } = route.params;
  const { t } = useTranslation();
  const go = useGo();
  const dispatch = useAppDispatch();
  const analysis = useAppSelector(state => findComplete(state.analyses, analysisId));
  const rows = useAppSelector(state => state.paletteColors);
  const isActive = useAppSelector(selectActiveId) === analysisId;
  if (!analysis) {
    return <Page title={t("app.result.gone")} onBack={go.back} />;
  }

  const { skinHex, eyeHex, hairHex, undertone, runnerUp } = analysis;
  const measured = analysis.source === "user" ? null : analysis;
  const hairName = t(measured?.hairSource === "brows" ? "app.result.brows" : "app.result.hair");

  const openCapsule = (): void => {
    dispatch(buildCapsule());
    go.toTab("Capsule");
  };
  const footer = isActive ? (
    <View className="flex-row flex-wrap gap-2">
      {!readOnly && (
        <PillButton
          kind="outlined"
          className="max-w-full grow"
          label={t("capsule.build")}
          onPress={openCapsule}
        />
      )}
      <PillButton
        className="max-w-full grow"
        label={t("app.result.viewPalette")}
        onPress={() => go.toTab("Palette")}
      />
    </View>
  ) : (
    <PillButton
      label={t("app.history.setActive")}
      onPress={() => dispatch(activateAnalysis(analysisId))}
    />
  );

  return (
    <Page title={t("app.result.title")} onBack={go.back} footer={footer}>
      {measured?.source === "device" && isDoubtful(measured) && (
        <Notice
          warning
          title={t("app.result.lowConfidence")}
          text={measured.lightIssue ? t(`reading.light.${measured.lightIssue}`) : undefined}
        />
      )}
      <ResultSummary analysis={analysis} />
      <ColorStrip colors={rows.filter(row => row.analysisId === analysisId)} />
      {skinHex && eyeHex && hairHex && undertone && (
        <Section title={t("app.result.coloring")}>
          <Card well>
            <TileGrid across={3}>
              <Tile color={{ name: t("app.result.skin"), hex: skinHex }} note={skinHex} />
              <Tile color={{ name: t("app.result.eyes"), hex: eyeHex }} note={eyeHex} />
              <Tile color={{ name: hairName, hex: hairHex }} note={hairHex} />
            </TileGrid>
            <Txt kind="label" className="text-center">
              {t("app.result.traits", {
                undertone: t(`common.undertone.${undertone}`),
                contrast: t(`common.contrast.${analysis.contrast}`),
              })}
            </Txt>
          </Card>
          {measured && !readOnly && <HairCorrection analysis={measured} />}
        </Section>
      )}
      <Section
        title={t("app.result.why")}
        hint={t(measured ? "app.result.confidenceMeans" : "app.result.guidance")}
      >
        <Bullets lines={analysis.reasoning} />
      </Section>
      {!readOnly && (
        <View className="gap-2">
          <LinkRow
            icon="compare"
            label={t("palette.compare.with", { subtype: t(`common.subtype.${runnerUp.subtype}`) })}
            hint={t("palette.compare.hint")}
            onPress={() => go.to("Compare", { analysisId })}
          />

          <PillButton
            kind="outlined"
            label={t("app.result.retake")}
            onPress={() => go.overTabs("Capture")}
          />
        </View>
      )}
    </Page>
  );
}
