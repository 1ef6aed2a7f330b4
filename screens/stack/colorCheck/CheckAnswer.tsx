import { useMemo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Glyph } from "../../../components/Glyph";
import { Pairings } from "../../../components/Pairings";
import { PillButton } from "../../../components/PillButton";
import { Section } from "../../../components/Section";
import { Tile } from "../../../components/Tile";
import { TileGrid } from "../../../components/TileGrid";
import { Txt } from "../../../components/Txt";
import { nameColor } from "../../../domain/color/names";
import type { NamedColor } from "../../../domain/model/paletteColor";
import { colorChecker } from "../../../domain/palette/checkColor";
import type { Palette } from "../../../domain/palette/makePalette";
import { pairingsFor } from "../../../domain/palette/pairings";
import { useGo } from "../../../hooks/useGo";
import { say } from "../../../utils/say";

const ICONS = {
  great: "check-circle-outline",
  good: "thumb-up-outline",
  away: "arrow-down-circle-outline",
} as const;

export function CheckAnswer({ palette, hex }: { palette: Palette; hex: string }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const check = useMemo(() => colorChecker(palette), [palette]);
  const { verdict, reason, nearest } = useMemo(() => check(hex), [check, hex]);
  const color = nameColor(hex);
  const open = (own: NamedColor): void => go.to("ColorDetail", { name: own.name, hex: own.hex });
  const shopNearest = (
    <PillButton
      kind={verdict === "away" ? "filled" : "outlined"}
      label={t("palette.check.shopNearest", nearest)}
      onPress={() => go.to("Shop", { color: nearest })}
    />
  );
  return (
    <>
      <Card well>
        <View aria-live="polite" className="gap-1">
          <View className="flex-row items-center gap-2">
            <Glyph name={ICONS[verdict]} size={28} />
            <Txt kind="title" role="heading" maxFontSizeMultiplier={1.4} className="flex-1">
              {t(`palette.check.verdict.${verdict}`)}
            </Txt>
          </View>
          <Txt>{say(reason)}</Txt>
        </View>
        <TileGrid across={2}>
          <Tile wide color={color} note={hex} onPress={() => go.to("Shop", { color })} />
          <Tile
            wide
            color={nearest}
            note={t("palette.check.nearest")}
            onPress={() => open(nearest)}
          />
        </TileGrid>
      </Card>
      <View className="gap-2">
        {verdict !== "away" && (
          <PillButton label={t("shop.thisColor")} onPress={() => go.to("Shop", { color })} />
        )}
        {shopNearest}
      </View>
      <Section title={t("palette.check.goesWith")}>
        <Pairings pairings={pairingsFor(palette, hex)} onPress={open} />
      </Section>
    </>
  );
}
