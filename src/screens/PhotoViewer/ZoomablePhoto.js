import { clamp } from "es-toolkit";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { AppText } from "../../components/AppText";
import { useLocalizer } from "../../state/AppContext";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Pinching and a double tap zoom. A drag moves a zoomed photo, and otherwise calls `onSwipe(1)` or `onSwipe(-1)`. */
export function ZoomablePhoto({ photo, label, onSwipe }) {
  const { t } = useLocalizer();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Zooms to `targetScale`, and moves the photo back until no gap shows at an edge that it can cover. */
  function settleAt(targetScale) {
    const displayScale = targetScale * Math.min(frame.width / photo.width, frame.height / photo.height);
    const maxOffsetX = Math.max(0, (photo.width * displayScale - frame.width) / 2);
    const maxOffsetY = Math.max(0, (photo.height * displayScale - frame.height) / 2);
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxOffsetX, maxOffsetX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxOffsetY, maxOffsetY)));
  }

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleAt(scale.get()));

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(scale.get() > 1 ? offsetY.get() + changeY : 0);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
      settleAt(scale.get());
    });

  const doubleTapGesture = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => settleAt(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View
        collapsable={false}
        className="flex-1 justify-center overflow-hidden"
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri: photo.uri }}
            style={StyleSheet.absoluteFill}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            onError={() => setHasLoadFailed(true)}
          />
        </Animated.View>
        {hasLoadFailed && <AppText className="px-8 text-center text-white">{t("detail.photos.loadFailed")}</AppText>}
      </View>
    </GestureDetector>
  );
}
