import { View } from "react-native";

const DOT_SHADOW = { boxShadow: "0px 1px 3px rgba(0, 0, 0, 0.5)" };

export function VertexDot({ color, isSelected }) {
  if (isSelected) {
    return (
      <View pointerEvents="none" className="h-11 w-11 items-center justify-center rounded-full bg-accent/30">
        <View className="h-6 w-6 rounded-full border-[3px] border-white bg-accent" style={DOT_SHADOW} />
      </View>
    );
  }
  return (
    <View
      pointerEvents="none"
      className="h-[18px] w-[18px] rounded-full border-[3px] border-white"
      style={[DOT_SHADOW, { backgroundColor: color }]}
    />
  );
}

export function MidpointDot() {
  return <View pointerEvents="none" className="h-2.5 w-2.5 rounded-full bg-white" style={DOT_SHADOW} />;
}
