import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PillButton } from "../../../components/PillButton";
import { SwatchChoice } from "../../../components/SwatchChoice";
import { Txt } from "../../../components/Txt";
import { NATURAL_HAIR } from "../../../domain/analysis/revise";
import type { MeasuredAnalysis } from "../../../domain/model/analysis";
import { useAppDispatch } from "../../../hooks/useAppDispatch";
import { correctHair } from "../../../redux/analysis/results";

export function HairCorrection({ analysis }: { analysis: MeasuredAnalysis }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setOpen] = useState(false);
  if (!isOpen) {
    return (
      <PillButton kind="plain" label={t("app.result.notMyHair")} onPress={() => setOpen(true)} />
    );
  }
  const shades = (Object.keys(NATURAL_HAIR) as (keyof typeof NATURAL_HAIR)[]).map(key => ({
    name: t(`reading.naturalHair.${key}`),
    hex: NATURAL_HAIR[key],
  }));
  const chosen = shades.find(({ hex }) => hex === analysis.hairHex);
  return (
    <>
      <Txt kind="small">{t("app.result.hairHint")}</Txt>
      <SwatchChoice
        strip
        label={t("app.result.naturalHair")}
        colors={shades}
        value={analysis.hairHex}
        onChange={({ hex }) => dispatch(correctHair(analysis, hex))}
      />
      {chosen && (
        <Txt kind="label" aria-live="polite">
          {t("app.result.withHair", {
            hair: chosen.name,
            subtype: t(`common.subtype.${analysis.subtype}`),
          })}
        </Txt>
      )}
    </>
  );
}
