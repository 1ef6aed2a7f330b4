import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Drawing } from "../../components/Drawing";
import { Page } from "../../components/Page";
import { PillButton } from "../../components/PillButton";
import { Txt } from "../../components/Txt";
import { useAsk } from "../../hooks/useAsk";
import type { LaunchProblem } from "../../hooks/useLaunch";

interface Props {
  problem: LaunchProblem;
  onRetry(): void;
  onStartOver(): Promise<void>;
}

export function RecoveryScreen({ problem, onRetry, onStartOver }: Props): ReactElement {
  const { t } = useTranslation();
  const ask = useAsk();
  const startOver = async (): Promise<void> => {
    if (await ask({ ...t("app.storage.startOver", { returnObjects: true }), danger: true })) {
      await onStartOver();
    }
  };
  return (
    <Page title={t("app.storage.title")}>
      <Drawing subject="prints" />
      <Txt className="text-center">{t(`app.storage.problem.${problem}`)}</Txt>
      <PillButton label={t("common.retry")} onPress={onRetry} />
      <PillButton
        kind="outlined"
        danger
        label={t("app.storage.startOver.yes")}
        onPress={startOver}
      />
    </Page>
  );
}
