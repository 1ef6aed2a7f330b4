import { useEffect, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DeniedNotice } from "../../components/DeniedNotice";
import { DiagonalChoice } from "../../components/DiagonalChoice";
import { Glyph } from "../../components/Glyph";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { PillButton } from "../../components/PillButton";
import { Txt } from "../../components/Txt";
import { useAppDispatch } from "../../hooks/useAppDispatch";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useGo } from "../../hooks/useGo";
import { usePhotoPicker } from "../../hooks/usePhotoPicker";
import { useServices } from "../../hooks/useServices";
import { analyzePhoto } from "../../redux/analysis/analyzePhoto";

const GUIDANCE = [
  ["daylight", "weather-sunny"],
  ["noMakeup", "face-woman-shimmer-outline"],
  ["hair", "account-outline"],
] as const;

export function CaptureScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const dispatch = useAppDispatch();
  const { faces } = useServices();
  const { pick, denied } = usePhotoPicker();
  const run = useAppSelector(state => state.run);
  const [hasTried, setTried] = useState(false);
  useEffect(() => faces.prepare(), [faces]);

  async function start(source: "selfie" | "library"): Promise<void> {
    const photo = await pick(source);
    if (photo) {
      setTried(true);
      void dispatch(analyzePhoto(photo));
      go.to("Analyzing");
    }
  }

  return (
    <Page title={t("app.capture.title")} onBack={go.back} closes fills>
      {denied ? (
        <DeniedNotice {...denied} />
      ) : (
        hasTried &&
        run.stage === "failed" && <Notice warning text={t(`photoError.${run.errorCode}`)} />
      )}
      <View className="gap-1">
        {GUIDANCE.map(([tip, icon]) => (
          <View key={tip} className="flex-row items-center gap-2">
            <Glyph name={icon} size={20} />
            <Txt kind="small" className="flex-1">
              {t(`app.capture.guidance.${tip}`)}
            </Txt>
          </View>
        ))}
      </View>
      <DiagonalChoice
        upper={{
          label: t("app.capture.takeSelfie"),
          icon: "camera-outline",
          onPress: () => start("selfie"),
        }}
        lower={{
          label: t("app.capture.choosePhoto"),
          icon: "image-outline",
          onPress: () => start("library"),
        }}
      />
      <PillButton
        kind="plain"
        label={t("common.knowMySeason")}
        onPress={() => go.to("ChooseSeason")}
      />
    </Page>
  );
}
