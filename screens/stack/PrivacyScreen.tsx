import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { Txt } from "../../components/Txt";
import { useGo } from "../../hooks/useGo";

const TOPICS = [
  "photo",
  "data",
  "shops",
  "ai",
  "account",
  "crashes",
  "detector",
  "guidance",
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t("account.privacy.title")} onBack={useGo().back}>
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`account.privacy.${topic}.title`)}>
          <Txt>{t(`account.privacy.${topic}.text`)}</Txt>
        </Section>
      ))}
    </Page>
  );
}
