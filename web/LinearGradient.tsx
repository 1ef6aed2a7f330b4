import type { ReactElement } from "react";
import { View } from "react-native";
import type { ViewStyle } from "react-native";
import type { LinearGradientProps } from "react-native-linear-gradient";

/** Takes the place of react-native-linear-gradient, which has no browser version. */
export default function LinearGradient({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  ...props
}: LinearGradientProps): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const fill = { backgroundImage: `linear-gradient(${angle}rad, ${colors.join()})` } as ViewStyle;
  return <View {...props} style={[style, fill]} />;
}
