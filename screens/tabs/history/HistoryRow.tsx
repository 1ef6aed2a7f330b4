import dayjs from "dayjs";
import { memo, useRef } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { ColorStrip } from "../../../components/ColorStrip";
import { Glyph } from "../../../components/Glyph";
import { GlyphButton } from "../../../components/GlyphButton";
import { PillButton } from "../../../components/PillButton";
import { Tap } from "../../../components/Tap";
import { Txt } from "../../../components/Txt";
import { isComplete } from "../../../domain/model/analysis";
import type { Analysis } from "../../../domain/model/analysis";
import { useAppDispatch } from "../../../hooks/useAppDispatch";
import { useAppSelector } from "../../../hooks/useAppSelector";
import { useAsk } from "../../../hooks/useAsk";
import { useGo } from "../../../hooks/useGo";
import { activateAnalysis, deleteAnalysis } from "../../../redux/analysis/results";
import { useColors } from "../../../theme/useColors";

interface Props {
  analysis: Analysis;
  isActive: boolean;
}

function Entry({ analysis, isActive }: Props): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const ask = useAsk();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const rows = useAppSelector(state => state.paletteColors);
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, letting go of a swipe also counts as a click.
  const isSwiping = useRef(false);
  const { id } = analysis;
  const date = dayjs(analysis.createdAt).format(t("app.history.dateFormat"));
  const title = isComplete(analysis)
    ? t(`common.subtype.${analysis.subtype}`)
    : t("app.history.failed");

  async function remove(): Promise<void> {
    if (
      !isComplete(analysis) ||
      (await ask({ ...t("app.history.remove", { returnObjects: true }), danger: true }))
    ) {
      dispatch(deleteAnalysis(id));
    } else {
      swipeable.current?.close();
    }
  }
  const underneath = (): ReactElement => (
    <View className="w-20 items-center justify-center">
      <Glyph name="trash-can-outline" size={28} color={colors.error} />
    </View>
  );
  const heading = (detail: string): ReactElement => (
    <View>
      <Txt kind="strong">{title}</Txt>
      <Txt kind="small" quiet>
        {date}
      </Txt>
      <Txt kind="small">{detail}</Txt>
    </View>
  );

  return (
    <View className="px-3 pt-3">
      <Swipeable
        ref={swipeable}
        renderRightActions={underneath}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableClose={() => (isSwiping.current = false)}
        onSwipeableOpen={() => void remove()}
      >
        <Card>
          {isComplete(analysis) ? (
            <Tap
              label={`${title}, ${date}`}
              onPress={() =>
                !isSwiping.current && go.to("Result", { analysisId: id, readOnly: true })
              }
              className="gap-2"
            >
              {heading(
                [
                  analysis.confidence !== null && t("app.result.confidenceLabel", analysis),
                  t(`app.source.${analysis.source}`),
                ]
                  .filter(Boolean)
                  .join(" · "),
              )}
              <ColorStrip colors={rows.filter(row => row.analysisId === id)} />
            </Tap>
          ) : (
            heading(t(`photoError.${analysis.errorCode ?? "interrupted"}`))
          )}
          <View className="-mb-2 -mr-2 flex-row items-center gap-2">
            <View className="flex-1 items-start">
              {isActive && <Badge hue="olive" text={t("app.history.active")} />}
              {!isActive && isComplete(analysis) && (
                <PillButton
                  kind="plain"
                  className="-ml-4"
                  label={t("app.history.setActive")}
                  onPress={() => dispatch(activateAnalysis(id))}
                />
              )}
            </View>
            <GlyphButton
              icon="trash-can-outline"
              color={colors.error}
              label={t("app.history.deleteLabel", { title, date })}
              onPress={remove}
            />
          </View>
        </Card>
      </Swipeable>
    </View>
  );
}

export const HistoryRow = memo(Entry);
