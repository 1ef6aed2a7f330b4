import { useMemo, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Bullets } from "../../components/Bullets";
import { ColorStrip } from "../../components/ColorStrip";
import { Page } from "../../components/Page";
import { PillButton } from "../../components/PillButton";
import { Portrait } from "../../components/Portrait";
import { Stepper } from "../../components/Stepper";
import { Txt } from "../../components/Txt";
import { makePalette } from "../../domain/palette/makePalette";
import { useAppDispatch } from "../../hooks/useAppDispatch";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useGo } from "../../hooks/useGo";
import type { ScreenProps } from "../../hooks/useGo";
import { chooseSubtype } from "../../redux/analysis/results";
import { findComplete } from "../../redux/selectors";

export function CompareScreen({ route }: ScreenProps<"Compare">): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const dispatch = useAppDispatch();
  const analysis = useAppSelector(state => findComplete(state.analyses, route.params.analysisId));
  const [index, setIndex] = useState(0);
  const palettes = useMemo(
    () =>
      analysis &&
      [analysis.subtype, analysis.runnerUp.subtype].map(subtype =>
        makePalette(subtype, analysis.contrastGap),
      ),
    [analysis],
  );
  if (!analysis || !palettes) {
    return <Page title={t("app.result.gone")} onBack={go.back} />;
  }

  const [current, other] = palettes.map(({ subtype }) => t(`common.subtype.${subtype}`));
  const switchOver = (): void => {
    dispatch(chooseSubtype(analysis.runnerUp.subtype, analysis.contrastGap, analysis));
    go.toTab("Palette");
  };
  return (
    <Page
      title={t("palette.compare.title")}
      onBack={go.back}
      footer={
        <PillButton label={t("palette.compare.switch", { subtype: other })} onPress={switchOver} />
      }
    >
      <View className="flex-row gap-3">
        {palettes.map(({ subtype, colors }, side) => (
          <View key={subtype} className="flex-1 gap-1.5">
            <Txt kind="strong" role="heading" maxFontSizeMultiplier={1.5} className="text-center">
              {[current, other][side]}
            </Txt>
            <Portrait
              label={t("palette.detail.portrait", colors[index])}
              garmentHex={colors[index].hex}
              person={analysis}
            />
            <ColorStrip colors={colors} />
            <Txt kind="small" className="text-center">
              {colors[index].name}
            </Txt>
          </View>
        ))}
      </View>
      <Stepper index={index} count={palettes[0].colors.length} onChange={setIndex} />
      <Txt>{t(analysis.skinHex ? "palette.compare.lookFor" : "palette.compare.noPhoto")}</Txt>
      <Bullets
        lines={palettes.map(({ subtype }, side) =>
          t("palette.compare.line", {
            subtype: [current, other][side],
            character: t(`palette.character.${subtype}`),
          }),
        )}
      />
      <PillButton
        kind="outlined"
        label={t("palette.compare.keep", { subtype: current })}
        onPress={go.back}
      />
      <PillButton
        kind="plain"
        label={t("common.knowMySeason")}
        onPress={() => go.to("ChooseSeason")}
      />
    </Page>
  );
}
