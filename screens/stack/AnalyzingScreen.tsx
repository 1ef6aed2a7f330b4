import { useEffect } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BusyCover } from "../../components/BusyCover";
import { PillButton } from "../../components/PillButton";
import { useAppDispatch } from "../../hooks/useAppDispatch";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useAsk } from "../../hooks/useAsk";
import { useGo } from "../../hooks/useGo";
import { cancelAnalysis } from "../../redux/analysis/analyzePhoto";
import { allowAi } from "../../redux/analysis/askAi";

export function AnalyzingScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const ask = useAsk();
  const dispatch = useAppDispatch();
  const run = useAppSelector(state => state.run);

  // Leaving by the system's Back cancels too.
  useEffect(() => () => dispatch(cancelAnalysis()), [dispatch]);

  useEffect(() => {
    if (run.stage === "done") {
      go.overTabs("Result", { analysisId: run.analysisId });
    } else if (run.stage === "failed" || run.stage === "idle") {
      go.back();
    } else if (run.stage === "consent") {
      void ask(t("account.ai.consent", { provider: run.provider, returnObjects: true })).then(
        agreed => dispatch(allowAi(agreed)),
      );
    }
  }, [run, go, ask, dispatch, t]);

  const stage =
    run.stage === "detecting" || run.stage === "sampling" || run.stage === "askingAi"
      ? run.stage
      : "classifying";
  return (
    <BusyCover title={t("app.analyzing.title")} stage={t(`app.analyzing.${stage}`)}>
      <PillButton
        kind="outlined"
        className="px-8"
        label={t("common.cancel")}
        onPress={() => dispatch(cancelAnalysis())}
      />
    </BusyCover>
  );
}
