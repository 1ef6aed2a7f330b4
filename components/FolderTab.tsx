import type { ReactElement } from "react";
import { View } from "react-native";
import { INK } from "../theme/tokens";
import { Glyph } from "./Glyph";
import { Tap } from "./Tap";
import { Txt } from "./Txt";

interface Props {
  label: string;
  onPress(): void;
}

export function FolderTab({ label, onPress }: Props): ReactElement {
  return (
    <View className="mt-2">
      <View className="absolute -left-2 -top-2 bottom-2 right-2 rounded-t-cabinet bg-orchid" />
      <View className="absolute -left-1 -top-1 bottom-1 right-1 rounded-t-cabinet bg-teal" />
      <Tap
        label={label}
        onPress={onPress}
        className="items-center justify-center rounded-t-cabinet bg-olive px-3 py-1"
      >
        <Glyph name="camera-plus-outline" size={20} color={INK} />
        <Txt kind="caption" color={INK} maxFontSizeMultiplier={1.3}>
          {label}
        </Txt>
      </Tap>
    </View>
  );
}
