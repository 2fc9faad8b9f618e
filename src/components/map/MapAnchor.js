import { View } from "react-native";

const BOX_WIDTH = 240;
const BOX_HEIGHT = 64;

/** Centers `children` on the view position `{ x, y }` of a map overlay, without measuring them. */
export function MapAnchor({ position, pointerEvents = "none", children }) {
  return (
    <View
      pointerEvents={pointerEvents}
      className="absolute items-center justify-center"
      style={{
        left: position.x - BOX_WIDTH / 2,
        top: position.y - BOX_HEIGHT / 2,
        width: BOX_WIDTH,
        height: BOX_HEIGHT,
      }}
    >
      {children}
    </View>
  );
}
