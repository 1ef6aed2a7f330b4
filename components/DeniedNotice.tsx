import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "./Notice";
import { PillButton } from "./PillButton";

interface Props {
  source: "camera" | "library";
  onOpenSettings(): unknown;
}

export function DeniedNotice({ source, onOpenSettings }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice icon="camera-off-outline" text={t(`app.capture.denied.${source}`)}>
      <PillButton label={t("app.capture.openSettings")} onPress={onOpenSettings} />
    </Notice>
  );
}
