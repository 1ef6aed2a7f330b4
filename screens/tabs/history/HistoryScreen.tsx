import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { Cabinet } from "../../../components/Cabinet";
import { NoAnalysisYet } from "../../../components/NoAnalysisYet";
import { TabPage } from "../../../components/TabPage";
import { useAppSelector } from "../../../hooks/useAppSelector";
import { useStart } from "../../../hooks/useStart";
import { selectActiveId, selectHistory } from "../../../redux/selectors";
import { HistoryRow } from "./HistoryRow";

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const start = useStart();
  const history = useAppSelector(selectHistory);
  const activeId = useAppSelector(selectActiveId);
  return (
    <TabPage title={t("app.tab.History")}>
      <Cabinet
        blocks={[
          {
            label: t("app.history.count", { count: history.length }),
            icon: "history",
            hue: "teal",
          },
          {
            label: t("palette.newAnalysis"),
            icon: "camera-plus-outline",
            hue: "olive",
            onPress: start.onStart,
          },
        ]}
      >
        {history.length > 0 ? (
          <FlatList
            data={history}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <HistoryRow analysis={item} isActive={item.id === activeId} />
            )}
            initialNumToRender={5}
            windowSize={5}
            contentContainerClassName="pb-3"
          />
        ) : (
          <NoAnalysisYet subject="prints" text={t("app.history.empty")} {...start} />
        )}
      </Cabinet>
    </TabPage>
  );
}
