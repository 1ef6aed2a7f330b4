import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ColorPicker from "react-native-wheel-color-picker";
import { DeniedNotice } from "../../../components/DeniedNotice";
import { Drawing } from "../../../components/Drawing";
import { Page } from "../../../components/Page";
import { PhotoButtons } from "../../../components/PhotoButtons";
import { Segments } from "../../../components/Segments";
import { TextField } from "../../../components/TextField";
import { Txt } from "../../../components/Txt";
import { typedHexSchema } from "../../../domain/model/fields";
import { FABRIC_EDGE } from "../../../domain/palette/readFabric";
import { useAppSelector } from "../../../hooks/useAppSelector";
import { useGarmentPhoto } from "../../../hooks/useGarmentPhoto";
import { useGo } from "../../../hooks/useGo";
import { selectPalette } from "../../../redux/selectors";
import { CheckAnswer } from "./CheckAnswer";
import { FabricPhoto } from "./FabricPhoto";

const WAYS = ["photo", "wheel", "hex"] as const;

export function ColorCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const palette = useAppSelector(selectPalette);
  const { photo, pick, denied } = useGarmentPhoto(FABRIC_EDGE, true);
  const [way, setWay] = useState<(typeof WAYS)[number]>("photo");
  const [typed, setTyped] = useState("");
  const [isTyping, setTyping] = useState(false);
  const [fromWheel, setFromWheel] = useState<string | null>(null);
  const [fromPhoto, setFromPhoto] = useState<string | null>(null);
  const [isDragging, setDragging] = useState(false);
  if (!palette) {
    return <Page title={t("app.result.gone")} onBack={go.back} />;
  }

  const hexOf = (text: string | null): string | null => typedHexSchema.safeParse(text).data ?? null;
  const hex = { photo: fromPhoto, wheel: hexOf(fromWheel), hex: hexOf(typed) }[way];
  // A hex that is only half typed is no mistake yet.
  const isWrong =
    !hex && typed.trim() !== "" && !(isTyping && /^#?[0-9a-f]{0,5}$/i.test(typed.trim()));
  return (
    <Page title={t("palette.check.title")} onBack={go.back} scrollEnabled={!isDragging}>
      <Segments
        label={t("palette.check.wayLabel")}
        options={WAYS}
        value={way}
        labelOf={option => t(`palette.check.by.${option}`)}
        onChange={setWay}
      />
      {way === "hex" && (
        <TextField
          verbatim
          label={t("common.hex")}
          placeholder="#1F2A44"
          value={typed}
          onChangeText={setTyped}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          error={isWrong ? t("common.hexInvalid") : undefined}
        />
      )}
      {way === "wheel" && (
        <View accessible role="img" aria-label={t("palette.check.wheel")} className="h-[250px]">
          <ColorPicker
            color={palette.colors[0].hex}
            swatches={false}
            noSnap
            thumbSize={32}
            sliderSize={36}
            onInteractionStart={() => setDragging(true)}
            onColorChangeComplete={color => {
              setDragging(false);
              setFromWheel(color);
            }}
          />
        </View>
      )}
      {way === "photo" && (
        <>
          {denied && <DeniedNotice {...denied} />}
          {photo?.pixels ? (
            <FabricPhoto
              key={photo.uri}
              uri={photo.uri}
              pixels={photo.pixels}
              onColor={setFromPhoto}
            />
          ) : (
            <>
              <Drawing subject="rail" />
              <Txt className="text-center">{t("palette.check.photoHint")}</Txt>
              <PhotoButtons onPick={pick} />
            </>
          )}
        </>
      )}
      {hex && <CheckAnswer palette={palette} hex={hex} />}
      {way === "photo" && photo && <PhotoButtons onPick={pick} />}
    </Page>
  );
}
