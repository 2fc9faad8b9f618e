import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";

/** Stretches the SVG of `renderMapFigure` over its parent. */
export function FigureOverlay({ svg }) {
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <SvgXml xml={svg} width="100%" height="100%" fontFamily="Inter" />
    </View>
  );
}
