import { View } from "react-native";
import { AppText } from "../AppText";
import { MapAnchor } from "./MapAnchor";

/** A dark pill centered on `position`. Its text does not scale, so that a layout can predict its size. */
export function MapLabel({ position, text }) {
  return (
    <MapAnchor position={position}>
      <View className="h-6 justify-center rounded-[9px] bg-ink/85 px-2">
        <AppText allowFontScaling={false} numberOfLines={1} className="text-[12px] font-bold leading-[16px] text-white">
          {text}
        </AppText>
      </View>
    </MapAnchor>
  );
}
