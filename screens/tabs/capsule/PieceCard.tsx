import { memo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { ColorDot } from "../../../components/ColorDot";
import { Glyph } from "../../../components/Glyph";
import { Segments } from "../../../components/Segments";
import { Tap } from "../../../components/Tap";
import { Txt } from "../../../components/Txt";
import { describeItem } from "../../../domain/capsule/describeItem";
import type { CapsuleItem } from "../../../domain/model/capsuleItem";
import { useAppDispatch } from "../../../hooks/useAppDispatch";
import { useGo } from "../../../hooks/useGo";
import { editItem } from "../../../redux/capsule/pieces";
import { say } from "../../../utils/say";

const MARKS = ["owned", "wishlist", "skipped"] as const;

interface Props {
  item: CapsuleItem;
  veganOnly: boolean;
}

function Piece({ item, veganOnly }: Props): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const dispatch = useAppDispatch();
  return (
    <View className="px-3 pb-2">
      <Card>
        <Tap
          label={item.name}
          onPress={() => go.to("ItemDetail", { itemId: item.id })}
          className="flex-row items-center gap-3"
        >
          <ColorDot hex={item.colorHex} />
          <View className="flex-1">
            <Txt kind="strong">{item.name}</Txt>
            <Txt kind="small" quiet>
              {say(describeItem(item, veganOnly))}
            </Txt>
          </View>
          <Glyph name={item.notes ? "note-text-outline" : "chevron-right"} />
        </Tap>
        <Segments
          label={t("capsule.statusOf", { name: item.name })}
          options={MARKS}
          value={item.status === "unset" ? null : item.status}
          labelOf={status => t(`capsule.status.${status}`)}
          onChange={status =>
            dispatch(editItem(item.id, { status: status === item.status ? "unset" : status }))
          }
        />
      </Card>
    </View>
  );
}

/** Marking one piece draws no other card again. */
export const PieceCard = memo(Piece);
