import { useMemo, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { ColorStrip } from "../../components/ColorStrip";
import { Glyph } from "../../components/Glyph";
import { Page } from "../../components/Page";
import { PillButton } from "../../components/PillButton";
import { Section } from "../../components/Section";
import { Segments } from "../../components/Segments";
import { Tap } from "../../components/Tap";
import { TextField } from "../../components/TextField";
import { Txt } from "../../components/Txt";
import { CONTRASTS, SUBTYPES, TYPICAL_CONTRAST_GAP } from "../../domain/model/seasons";
import type { Contrast, Subtype } from "../../domain/model/seasons";
import { findSubtypes } from "../../domain/palette/findSubtypes";
import { makePalette } from "../../domain/palette/makePalette";
import { useAppDispatch } from "../../hooks/useAppDispatch";
import { useGo } from "../../hooks/useGo";
import { chooseSubtype } from "../../redux/analysis/results";

export function ChooseSeasonScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState("");
  const [contrast, setContrast] = useState<Contrast>("medium");
  const [picked, setPicked] = useState<Subtype | null>(null);
  const gap = TYPICAL_CONTRAST_GAP[contrast];
  const palettes = useMemo(() => SUBTYPES.map(subtype => makePalette(subtype, gap)), [gap]);
  const matches = findSubtypes(typed);
  const chosen = matches.length === 1 ? matches[0] : picked;

  const footer = chosen && (
    <PillButton
      label={t("palette.choose.use", { subtype: t(`common.subtype.${chosen}`) })}
      onPress={() => {
        dispatch(chooseSubtype(chosen, gap, null));
        go.toTab("Palette");
      }}
    />
  );
  return (
    <Page title={t("common.knowMySeason")} onBack={go.back} footer={footer}>
      <TextField
        verbatim
        label={t("palette.choose.search")}
        hint={t("palette.choose.searchHint")}
        error={matches.length === 0 ? t("palette.choose.noMatch") : undefined}
        value={typed}
        onChangeText={setTyped}
      />
      <Section title={t("palette.choose.contrast")}>
        <Segments
          label={t("palette.choose.contrast")}
          options={CONTRASTS}
          value={contrast}
          labelOf={level => t(`common.contrast.${level}`)}
          onChange={setContrast}
        />
      </Section>
      <View role="radiogroup" aria-label={t("palette.choose.list")} className="gap-2">
        {palettes
          .filter(({ subtype }) => matches.length === 0 || matches.includes(subtype))
          .map(({ subtype, colors }) => (
            <Tap
              key={subtype}
              role="radio"
              aria-checked={subtype === chosen}
              label={t(`common.subtype.${subtype}`)}
              onPress={() => setPicked(subtype)}
            >
              <Card well>
                <View className="flex-row items-center gap-2">
                  <Glyph name={subtype === chosen ? "radiobox-marked" : "radiobox-blank"} />
                  <Txt kind="strong" className="flex-1">
                    {t(`common.subtype.${subtype}`)}
                  </Txt>
                </View>
                <ColorStrip colors={colors} />
                <Txt kind="small" quiet>
                  {t(`palette.character.${subtype}`)}
                </Txt>
              </Card>
            </Tap>
          ))}
      </View>
    </Page>
  );
}
