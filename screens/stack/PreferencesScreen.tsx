import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipRow } from "../../components/ChipRow";
import { Choice } from "../../components/Choice";
import { ChoiceChip } from "../../components/ChoiceChip";
import { Page } from "../../components/Page";
import { PillButton } from "../../components/PillButton";
import { Section } from "../../components/Section";
import { Segments } from "../../components/Segments";
import { ToggleRow } from "../../components/ToggleRow";
import { marksAtRisk } from "../../domain/capsule/wardrobe";
import {
  CAPSULE_SIZES,
  DEPARTMENTS,
  INTERESTS,
  preferencesSchema,
  STYLES,
} from "../../domain/model/profile";
import type { Interest, Preferences } from "../../domain/model/profile";
import { useAppDispatch } from "../../hooks/useAppDispatch";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useAsk } from "../../hooks/useAsk";
import { useGo } from "../../hooks/useGo";
import { savePreferences } from "../../redux/capsule/suggestions";
import { selectCapsule, selectIsCapsuleBuilt, selectPreferences } from "../../redux/selectors";

export function PreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const ask = useAsk();
  const dispatch = useAppDispatch();
  const saved = useAppSelector(selectPreferences);
  const isFirstRun = useAppSelector(state => !state.profile?.hasPreferences);
  const hasCapsule = useAppSelector(selectIsCapsuleBuilt);
  const capsule = useAppSelector(selectCapsule);
  const [chosen, setChosen] = useState(saved);
  const change = (part: Partial<Preferences>): void => setChosen({ ...chosen, ...part });
  const toggle = (interest: Interest): void =>
    change({
      interests: INTERESTS.filter(
        other => chosen.interests.includes(other) !== (other === interest),
      ),
    });

  async function save(): Promise<void> {
    if (hasCapsule && chosen.capsuleSize !== saved.capsuleSize) {
      const count = marksAtRisk(capsule);
      const text = [
        t("capsule.resize.text", { size: chosen.capsuleSize }),
        count > 0 && t("capsule.marksAtRisk", { count }),
      ];
      if (
        !(await ask({
          title: t("capsule.resize.title"),
          text: text.filter(Boolean).join(" "),
          yes: t("capsule.resize.yes"),
        }))
      ) {
        return;
      }
    }
    dispatch(savePreferences(preferencesSchema.parse(chosen)));
    if (!isFirstRun) {
      go.back();
    }
  }

  return (
    <Page
      title={t("app.preferences.title")}
      onBack={isFirstRun ? undefined : go.back}
      footer={<PillButton label={t("common.save")} onPress={save} />}
    >
      <Section
        title={t("app.preferences.style")}
        hint={t(`app.preferences.styleHint.${chosen.style}`)}
      >
        <Choice
          label={t("app.preferences.style")}
          options={STYLES}
          value={chosen.style}
          labelOf={style => t(`common.style.${style}`)}
          onChange={style => change({ style })}
        />
      </Section>
      <Section title={t("app.preferences.department")}>
        <Segments
          label={t("app.preferences.department")}
          options={DEPARTMENTS}
          value={chosen.department}
          labelOf={department => t(`common.department.${department}`)}
          onChange={department => change({ department })}
        />
      </Section>
      <Section title={t("app.preferences.size")} hint={t("app.preferences.sizeHint")}>
        <Segments
          label={t("app.preferences.size")}
          options={CAPSULE_SIZES}
          value={chosen.capsuleSize}
          labelOf={String}
          onChange={capsuleSize => change({ capsuleSize })}
        />
      </Section>
      <Section title={t("app.preferences.interests")} hint={t("app.preferences.interestsHint")}>
        <ChipRow role="group" label={t("app.preferences.interests")}>
          {INTERESTS.map(interest => (
            <ChoiceChip
              key={interest}
              role="checkbox"
              label={t(`common.interest.${interest}`)}
              checked={chosen.interests.includes(interest)}
              onPress={() => toggle(interest)}
            />
          ))}
        </ChipRow>
      </Section>
      <ToggleRow
        label={t("app.preferences.vegan")}
        hint={t("app.preferences.veganHint")}
        value={chosen.veganOnly}
        onChange={veganOnly => change({ veganOnly })}
      />
    </Page>
  );
}
