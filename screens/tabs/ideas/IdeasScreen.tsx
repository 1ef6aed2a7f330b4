import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView } from "react-native";
import { Badge } from "../../../components/Badge";
import { Bullets } from "../../../components/Bullets";
import { Cabinet } from "../../../components/Cabinet";
import type { Block } from "../../../components/Cabinet";
import { Fold } from "../../../components/Fold";
import { NoAnalysisYet } from "../../../components/NoAnalysisYet";
import { TabPage } from "../../../components/TabPage";
import { Tile } from "../../../components/Tile";
import { TileGrid } from "../../../components/TileGrid";
import { useAppDispatch } from "../../../hooks/useAppDispatch";
import { useAppSelector } from "../../../hooks/useAppSelector";
import { useFolds } from "../../../hooks/useFolds";
import { useGo } from "../../../hooks/useGo";
import { useOffline } from "../../../hooks/useOffline";
import { useStart } from "../../../hooks/useStart";
import { ensureIdeas, refreshIdeas } from "../../../redux/capsule/ideas";
import { selectActiveId, selectIdeas } from "../../../redux/selectors";
import { Outfits } from "./Outfits";

export function IdeasScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const start = useStart();
  const fold = useFolds();
  const isOffline = useOffline();
  const dispatch = useAppDispatch();
  const ideas = useAppSelector(selectIdeas);
  const hasPalette = useAppSelector(selectActiveId) !== null;
  useFocusEffect(useCallback(() => dispatch(ensureIdeas()), [dispatch]));

  const refresh = (): void => dispatch(refreshIdeas());
  const blocks: Block[] = [
    { label: t("ideas.forYou"), icon: "lightbulb-on-outline", hue: "teal" },
    ...(ideas
      ? [{ label: t("ideas.refresh"), icon: "refresh", hue: "olive", onPress: refresh } as const]
      : []),
  ];
  return (
    <TabPage
      title={t("app.tab.Ideas")}
      corner={isOffline && <Badge hue="orchid" text={t("ideas.offline")} />}
    >
      <Cabinet blocks={blocks}>
        {!hasPalette && <NoAnalysisYet subject="fan" text={t("ideas.empty")} {...start} />}
        {ideas && (
          <ScrollView refreshControl={<RefreshControl refreshing={false} onRefresh={refresh} />}>
            <Fold label={t("ideas.makeup")} hint={t("ideas.makeupHint")} {...fold("makeup", true)}>
              <TileGrid>
                {ideas.makeup.map(({ product, ...color }) => (
                  <Tile
                    key={product + color.name}
                    color={color}
                    note={t(`ideas.product.${product}`)}
                    onPress={() => go.to("Shop", { color, category: "makeup", noun: product })}
                  />
                ))}
              </TileGrid>
            </Fold>
            <Fold label={t("ideas.hair")} {...fold("hair", true)}>
              <TileGrid>
                {ideas.hair.map(color => (
                  <Tile key={color.hex} color={color} />
                ))}
              </TileGrid>
            </Fold>
            <Fold label={t("ideas.outfits")} {...fold("outfits", true)}>
              <Outfits outfits={ideas.outfits} />
            </Fold>
            <Fold label={t("ideas.tips")} {...fold("tips", true)}>
              <Bullets lines={ideas.tips} />
            </Fold>
          </ScrollView>
        )}
      </Cabinet>
    </TabPage>
  );
}
