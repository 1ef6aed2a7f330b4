import { useMemo, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { ColorDot } from "../../components/ColorDot";
import { Glyph } from "../../components/Glyph";
import { Hint } from "../../components/Hint";
import { Page } from "../../components/Page";
import { Pairings } from "../../components/Pairings";
import { PillButton } from "../../components/PillButton";
import { Portrait } from "../../components/Portrait";
import { Section } from "../../components/Section";
import { SwatchChoice } from "../../components/SwatchChoice";
import { Tap } from "../../components/Tap";
import { Txt } from "../../components/Txt";
import { describeColor } from "../../domain/color/describe";
import { nameColor } from "../../domain/color/names";
import { whereToWear, whyItSuits } from "../../domain/palette/advice";
import { pairingsFor } from "../../domain/palette/pairings";
import { shadesOf } from "../../domain/palette/shades";
import { useAppSelector } from "../../hooks/useAppSelector";
import { useCopy } from "../../hooks/useCopy";
import { useGo } from "../../hooks/useGo";
import type { ScreenProps } from "../../hooks/useGo";
import { selectActiveAnalysis, selectPalette } from "../../redux/selectors";
import { say } from "../../utils/say";

export function ColorDetailScreen({ route }: ScreenProps<"ColorDetail">): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const copy = useCopy();
  const palette = useAppSelector(selectPalette);
  const analysis = useAppSelector(selectActiveAnalysis);
  const base = route.params;
  const [color, setColor] = useState(base);
  const shades = useMemo(
    () =>
      palette
        ? shadesOf(palette, base.hex).map(hex => (hex === base.hex ? base : nameColor(hex)))
        : [],
    [palette, base],
  );
  if (!palette || !analysis) {
    return <Page title={t("app.result.gone")} onBack={go.back} />;
  }

  return (
    <Page
      title={color.name}
      onBack={go.back}
      footer={
        <PillButton
          icon="shopping-outline"
          label={t("shop.thisColor")}
          onPress={() => go.to("Shop", { color })}
        />
      }
    >
      <Card well>
        <View className="flex-row gap-2">
          <Tap
            label={t("palette.fabric.title")}
            onPress={() => go.to("Fabric", color)}
            className="flex-[3]"
          >
            <ColorDot hex={color.hex} className="flex-1 rounded-card" />
          </Tap>
          <View className="flex-[2]">
            <Portrait
              label={t("palette.detail.portrait", color)}
              garmentHex={color.hex}
              person={analysis}
            />
          </View>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Txt className="max-w-full">{say(describeColor(color.hex))}</Txt>
          <Tap
            label={t("palette.detail.copyHex", color)}
            onPress={() => copy(color.hex)}
            className="flex-row items-center gap-1.5"
          >
            <Txt kind="strong">{color.hex}</Txt>
            <Glyph name="content-copy" size={18} />
          </Tap>
        </View>
        <SwatchChoice
          strip
          label={t("palette.detail.shades")}
          colors={shades}
          value={color.hex}
          onChange={setColor}
        />
        <Hint text={t("palette.detail.shadesHint")} />
      </Card>
      <Section title={t("palette.detail.why")}>
        <Txt>{whyItSuits(palette, color.hex, analysis).map(say).join(" ")}</Txt>
      </Section>
      <Section title={t("palette.detail.where")}>
        <Txt>{say(whereToWear(palette, color.hex))}</Txt>
      </Section>
      <Section
        title={t("palette.detail.pairs")}
        hint={t(`palette.detail.pairsHint.${analysis.contrast}`)}
      >
        <Pairings
          pairings={pairingsFor(palette, color.hex)}
          onPress={({ name, hex }) => go.to("ColorDetail", { name, hex })}
        />
      </Section>
      <PillButton
        kind="outlined"
        icon="fullscreen"
        label={t("palette.fabric.title")}
        onPress={() => go.to("Fabric", color)}
      />
    </Page>
  );
}
