import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { View } from "react-native";

const SNAPSHOT_DATA_URI = "data:image/jpeg;base64,/9j/2Q==";

/** Exposes the map's props, and its current `camera`, on a view with the test ID "map-surface". */
export function FakeMapSurface({ ref, ...surfaceProps }) {
  const [camera, setCamera] = useState(surfaceProps.initialCamera);
  const reportCamera = useEffectEvent(() => {
    surfaceProps.onCameraIdle(camera);
    surfaceProps.onTilesLoaded?.();
  });
  useEffect(() => reportCamera(), [camera]);
  useImperativeHandle(ref, () => ({
    moveCamera: (target) => setCamera(target),
    takeSnapshot: async () => SNAPSHOT_DATA_URI,
  }));
  return <View testID="map-surface" camera={camera} {...surfaceProps} />;
}
