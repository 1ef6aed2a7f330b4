import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { LinkRow } from "../../../components/LinkRow";
import { Section } from "../../../components/Section";
import { TabPage } from "../../../components/TabPage";
import { ToggleRow } from "../../../components/ToggleRow";
import { useAppDispatch } from "../../../hooks/useAppDispatch";
import { useAppSelector } from "../../../hooks/useAppSelector";
import { useAsk } from "../../../hooks/useAsk";
import { useGo } from "../../../hooks/useGo";
import { allowAi } from "../../../redux/analysis/askAi";
import { chooseBackup, restoreBackup, saveBackup } from "../../../redux/data/backup";
import { deleteAllData } from "../../../redux/data/lifecycle";
import { profileChanged } from "../../../redux/slices/profile";
import { AccountSection } from "./AccountSection";

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const go = useGo();
  const ask = useAsk();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(state => state.profile);
  if (!profile) {
    return null;
  }

  async function restore(): Promise<void> {
    const backup = await dispatch(chooseBackup());
    const counts = { analyses: backup?.data.analyses.length, pieces: backup?.data.items.length };
    if (
      backup &&
      (await ask({ ...t("app.backup.replace", { ...counts, returnObjects: true }), danger: true }))
    ) {
      await dispatch(restoreBackup(backup));
    }
  }
  async function deleteEverything(): Promise<void> {
    if (
      await ask({ ...t("app.settings.deleteAllQuestion", { returnObjects: true }), danger: true })
    ) {
      await dispatch(deleteAllData());
    }
  }

  return (
    <TabPage title={t("app.tab.Settings")}>
      <ScrollView contentContainerClassName="gap-4 pb-4">
        <AccountSection profile={profile} />
        <Section title={t("app.settings.wardrobe")}>
          <LinkRow
            icon="tune-variant"
            label={t("app.preferences.title")}
            hint={t("app.settings.preferencesHint")}
            onPress={() => go.to("Preferences")}
          />
          <LinkRow
            icon="storefront-outline"
            label={t("shop.mine.title")}
            hint={t("app.settings.shopsHint")}
            onPress={() => go.to("MyShops")}
          />
        </Section>
        <Section title={t("app.settings.privacy")}>
          <ToggleRow
            label={t("account.ai.allow")}
            hint={t("account.ai.allowHint")}
            value={profile.allowAi}
            onChange={on => dispatch(allowAi(on))}
          />
          <ToggleRow
            label={t("account.crashes")}
            hint={t("account.crashesHint")}
            value={profile.crashReports}
            onChange={crashReports => dispatch(profileChanged({ crashReports }))}
          />
          <LinkRow
            icon="shield-lock-outline"
            label={t("account.privacy.title")}
            onPress={() => go.to("Privacy")}
          />
        </Section>
        <Section title={t("app.settings.data")}>
          <LinkRow
            icon="tray-arrow-up"
            label={t("app.backup.save")}
            hint={t("app.backup.saveHint")}
            onPress={() => dispatch(saveBackup())}
          />
          <LinkRow
            icon="tray-arrow-down"
            label={t("app.backup.restore")}
            hint={t("app.backup.restoreHint")}
            onPress={restore}
          />
          <LinkRow
            danger
            icon="trash-can-outline"
            label={t("app.settings.deleteAll")}
            hint={t("app.settings.deleteAllHint")}
            onPress={deleteEverything}
          />
        </Section>
      </ScrollView>
    </TabPage>
  );
}
