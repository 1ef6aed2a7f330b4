import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../../components/Badge";
import { Txt } from "../../../components/Txt";
import type { CompleteAnalysis } from "../../../domain/model/analysis";
import { ConfidenceRing } from "./ConfidenceRing";

export function ResultSummary({ analysis }: { analysis: CompleteAnalysis }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="grow items-start gap-1">
          <Txt kind="display" role="heading" maxFontSizeMultiplier={1.4}>
            {t(`common.season.${analysis.season}`)}
          </Txt>
          <Txt kind="strong">{t(`common.subtype.${analysis.subtype}`)}</Txt>
          <Badge text={t(`app.source.${analysis.source}`)} />
        </View>
        {analysis.confidence !== null && <ConfidenceRing confidence={analysis.confidence} />}
      </View>
      <Txt>{t(`palette.character.${analysis.subtype}`)}</Txt>
    </View>
  );
}
