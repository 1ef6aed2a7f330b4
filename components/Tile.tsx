import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { describeColor } from "../domain/color/describe";
import type { NamedColor } from "../domain/model/paletteColor";
import { say } from "../utils/say";
import { ColorDot } from "./ColorDot";
import { Tap } from "./Tap";
import { Txt } from "./Txt";

interface Props {
  color: NamedColor;
  /** A second line under the name. */
  note?: string;
  /** Low and wide, for two across. */
  wide?: boolean;
  /** Drawn in place of the flat color. */
  picture?: ReactNode;
  onPress?(): void;
}

/** A swatch with its caption beneath. It springs when pressed, unless motion is reduced. */
export function Tile({ color, note, wide, picture, onPress }: Props): ReactElement {
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const label = [color.name, note, say(describeColor(color.hex))].filter(Boolean).join(", ");
  const face = (
    <>
      <Animated.View style={spring}>
        {picture ?? (
          <ColorDot hex={color.hex} className={`rounded-tile ${wide ? "h-16" : "aspect-square"}`} />
        )}
      </Animated.View>
      <Txt kind="caption" className="-mx-0.5 mt-1 text-center">
        {color.name}
      </Txt>
      {note ? (
        <Txt kind="caption" quiet className="-mx-0.5 text-center">
          {note}
        </Txt>
      ) : null}
    </>
  );
  return onPress ? (
    <Tap
      label={label}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(0.9))}
      onPressOut={() => scale.set(withSpring(1))}
    >
      {face}
    </Tap>
  ) : (
    <View accessible role="img" aria-label={label}>
      {face}
    </View>
  );
}
