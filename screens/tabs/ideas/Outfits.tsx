import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { ColorDot } from "../../../components/ColorDot";
import { PillButton } from "../../../components/PillButton";
import { Tap } from "../../../components/Tap";
import { Txt } from "../../../components/Txt";
import type { IdeasCache } from "../../../domain/model/ideas";
import { useAppSelector } from "../../../hooks/useAppSelector";
import { useGo } from "../../../hooks/useGo";
import { selectCapsule } from "../../../redux/selectors";

export function Outfits({ outfits }: Pick<IdeasCache, "outfits">): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const capsule = useAppSelector(selectCapsule);
  if (outfits.length === 0) {
    return (
      <>
        <Txt>{t("ideas.noOutfits")}</Txt>
        <PillButton label={t("ideas.openCapsule")} onPress={() => go.toTab("Capsule")} />
      </>
    );
  }
  return (
    <>
      {outfits.map(({ title, itemIds }) => (
        <Card key={itemIds.join()}>
          <Txt kind="strong" role="heading">
            {title}
          </Txt>
          <Card well>
            {itemIds
              .flatMap(itemId => capsule.find(({ id }) => id === itemId) ?? [])
              .map(item => (
                <Tap
                  key={item.id}
                  label={item.name}
                  onPress={() => go.to("ItemDetail", { itemId: item.id })}
                  className="-my-0.5 flex-row items-center gap-3"
                >
                  <ColorDot hex={item.colorHex} className="h-10 w-10 rounded-tile" />
                  <Txt kind="small" className="flex-1">
                    {item.status === "owned" ? t("ideas.owned", { name: item.name }) : item.name}
                  </Txt>
                </Tap>
              ))}
          </Card>
        </Card>
      ))}
    </>
  );
}
