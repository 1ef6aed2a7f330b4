import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Drawing } from "../../components/Drawing";
import { Page } from "../../components/Page";
import { PillButton } from "../../components/PillButton";
import { Txt } from "../../components/Txt";

export function CrashScreen({ onRecover }: { onRecover(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t("app.crash.title")}>
      <Drawing subject="rail" />
      <Txt className="text-center">{t("app.crash.text")}</Txt>
      <PillButton label={t("app.crash.recover")} onPress={onRecover} />
    </Page>
  );
}
