import { act, fireEvent, screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";
import { createPlotDrawing, mergeDrawings } from "../../src/utils/geometry/mapDrawing";
import { createSquare, SQUARE_100_M } from "../support/shapes";
import { emitMapEvent, getNativeMap, mockMapCommands, mockMapModule, renderMapSurface } from "./nativeMap";

// Loaded after nativeMap has installed its mocks.
const { Circle, Marker, Polygon, Polyline } = require("react-native-maps");

const PLOT = { kind: "area", color: "amber", points: SQUARE_100_M, holes: [createSquare(20)] };
const TARGET_CAMERA = { center: { lat: 47, lng: -99 }, zoom: 15 };
const NATIVE_TARGET_CAMERA = { center: { latitude: 47, longitude: -99 }, zoom: 15, pitch: 0, heading: 0 };
const REGION_EVENT = { region: { latitude: 1, longitude: 2, latitudeDelta: 1, longitudeDelta: 1 } };

async function renderReadySurface(overrides) {
  const surface = renderMapSurface(overrides);
  await emitMapEvent("onMapReady");
  jest.clearAllMocks();
  return surface;
}

function getLastCommandCamera(command) {
  return JSON.parse(command.mock.lastCall[1]);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockMapModule.getCamera.mockResolvedValue(NATIVE_TARGET_CAMERA);
});

describe("props", () => {
  test("the initial camera has a pitch and a heading", () => {
    renderMapSurface({ initialCamera: TARGET_CAMERA });

    expect(getNativeMap().props.initialCamera).toEqual(NATIVE_TARGET_CAMERA);
  });

  test("rotation, pitch and place clicks are off, and both zoom limits are set", () => {
    renderMapSurface();

    expect(getNativeMap().props).toMatchObject({
      rotateEnabled: false,
      pitchEnabled: false,
      poiClickEnabled: false,
      minZoom: 2,
      maxZoom: 21,
    });
  });

  test("padding is passed without the safe area added", () => {
    const { padding } = renderMapSurface();

    expect(getNativeMap().props).toMatchObject({ mapPadding: padding, paddingAdjustmentBehavior: "never" });
  });

  test("the map type none mounts as satellite until the map is ready", async () => {
    renderMapSurface({ mapType: "none" });
    expect(getNativeMap().props.mapType).toBe("satellite");

    await emitMapEvent("onMapReady");

    expect(getNativeMap().props.mapType).toBe("none");
  });
});

describe("shapes", () => {
  const circle = { key: "position", center: SQUARE_100_M[0], radiusM: 5, fillColor: "#000000" };
  const line = createPlotDrawing("line", { ...PLOT, kind: "line" });
  const drawing = mergeDrawings([createPlotDrawing("plot", PLOT), line, { circles: [circle] }]);

  test("no shape is tappable and none is a marker", async () => {
    await renderReadySurface({ drawing });

    const shapes = [Polygon, Polyline, Circle].flatMap((type) => screen.UNSAFE_getAllByType(type));
    expect(shapes.map(({ props }) => props.tappable)).toEqual([false, false, false, false, false]);
    expect(screen.UNSAFE_queryAllByType(Marker)).toEqual([]);
  });

  test("a polygon receives its outline and holes as latitude and longitude", async () => {
    await renderReadySurface({ drawing });

    const { coordinates, holes } = screen.UNSAFE_getAllByType(Polygon)[1].props;
    expect(coordinates[2]).toEqual({ latitude: PLOT.points[2].lat, longitude: PLOT.points[2].lng });
    expect(holes[0][1]).toEqual({ latitude: PLOT.holes[0][1].lat, longitude: PLOT.holes[0][1].lng });
  });

  test("a circle's stroke width is in pixels on Android and in points on iOS", async () => {
    await renderReadySurface({ drawing: mergeDrawings([{ circles: [{ ...circle, strokeWidth: 3 }] }]) });

    const expectedWidth = Platform.select({ android: 3 * PixelRatio.get(), ios: 3 });
    expect(screen.UNSAFE_getByType(Circle).props.strokeWidth).toBe(expectedWidth);
  });

  test("mounted shapes keep their order when the drawing lists them in another", async () => {
    const plotDrawings = [createPlotDrawing("first", PLOT), createPlotDrawing("second", { ...PLOT, color: "green" })];
    const listFillColors = () => screen.UNSAFE_getAllByType(Polygon).map(({ props }) => props.fillColor);
    const { update } = await renderReadySurface({ drawing: mergeDrawings(plotDrawings) });
    const expectedColors = listFillColors();

    update({ drawing: mergeDrawings([...plotDrawings].reverse()) });

    expect(listFillColors()).toEqual(expectedColors);
  });

  test("a changed zIndex mounts a new shape", async () => {
    const { update } = await renderReadySurface({ drawing: createPlotDrawing("plot", PLOT, 1000) });
    const polygonBefore = screen.UNSAFE_getAllByType(Polygon)[0].instance;

    update({ drawing: createPlotDrawing("plot", PLOT, 1010) });

    expect(screen.UNSAFE_getAllByType(Polygon)[0].instance === polygonBefore).toBe(false);
  });

  test("moving a hole's vertices remounts the polygon on iOS only", async () => {
    const { update } = await renderReadySurface({ drawing: createPlotDrawing("plot", PLOT) });
    const polygonBefore = screen.UNSAFE_getAllByType(Polygon)[0].instance;

    update({ drawing: createPlotDrawing("plot", { ...PLOT, holes: [createSquare(30)] }) });

    expect(screen.UNSAFE_getAllByType(Polygon)[0].instance !== polygonBefore).toBe(Platform.OS === "ios");
  });
});

describe("events", () => {
  test("a press reports its coordinate, not its position", async () => {
    const { onPress } = await renderReadySurface();

    await emitMapEvent("onPress", { coordinate: { latitude: 3, longitude: 4 }, position: { x: 900, y: 1800 } });

    expect(onPress).toHaveBeenCalledWith({ lat: 3, lng: 4 });
  });

  if (Platform.OS === "ios") {
    test("a press on a place label reports the coordinate under the finger", async () => {
      const { onPress } = await renderReadySurface();
      mockMapModule.getCoordinateForPoint.mockResolvedValue({ latitude: 5, longitude: 6 });
      fireEvent(screen.root, "touchStart", { nativeEvent: { locationX: 120, locationY: 300 } });

      await emitMapEvent("onPoiClick", { coordinate: { latitude: 9, longitude: 9 } });

      expect(mockMapModule.getCoordinateForPoint.mock.lastCall[1]).toEqual({ x: 120, y: 300 });
      expect(onPress).toHaveBeenCalledWith({ lat: 5, lng: 6 });
    });
  }

  test.each([
    ["onRegionChange", "onCameraMove"],
    ["onRegionChangeComplete", "onCameraIdle"],
  ])("%s reports the camera's center, not the region's", async (eventName, callbackName) => {
    const surface = await renderReadySurface();

    await emitMapEvent(eventName, REGION_EVENT);

    expect(surface[callbackName]).toHaveBeenCalledWith(TARGET_CAMERA);
  });

  test("a move that is answered after the map has stopped is dropped", async () => {
    const { onCameraMove } = await renderReadySurface();
    let resolveCamera;
    mockMapModule.getCamera.mockReturnValueOnce(new Promise((resolve) => (resolveCamera = resolve)));
    await emitMapEvent("onRegionChange", REGION_EVENT);
    await emitMapEvent("onRegionChangeComplete", REGION_EVENT);

    await act(async () => resolveCamera(NATIVE_TARGET_CAMERA));

    expect(onCameraMove).not.toHaveBeenCalled();
  });

  test("a rejected camera request reports nothing", async () => {
    const { onCameraIdle } = await renderReadySurface();
    mockMapModule.getCamera.mockRejectedValue(new Error("view not found"));

    await emitMapEvent("onRegionChangeComplete", REGION_EVENT);

    expect(onCameraIdle).not.toHaveBeenCalled();
  });

  test("onMapLoaded reports loaded tiles", async () => {
    const { onTilesLoaded } = await renderReadySurface();

    await emitMapEvent("onMapLoaded");

    expect(onTilesLoaded).toHaveBeenCalledTimes(1);
  });
});

describe("commands", () => {
  test("an animated move calls animateCamera", async () => {
    const { ref } = await renderReadySurface();

    ref.current.moveCamera(TARGET_CAMERA, { isAnimated: true });

    expect(getLastCommandCamera(mockMapCommands.animateCamera)).toEqual(NATIVE_TARGET_CAMERA);
  });

  test("a move before the map is ready is applied once it is", async () => {
    const { ref } = renderMapSurface();
    ref.current.moveCamera(TARGET_CAMERA, { isAnimated: true });

    await emitMapEvent("onMapReady");

    expect(getLastCommandCamera(mockMapCommands.setCamera)).toEqual(NATIVE_TARGET_CAMERA);
  });

  test("new padding keeps the camera's center", async () => {
    const { update } = await renderReadySurface();
    await emitMapEvent("onRegionChangeComplete", REGION_EVENT);

    update({ padding: { top: 0, right: 0, bottom: 400, left: 0 } });

    expect(getLastCommandCamera(mockMapCommands.setCamera)).toEqual(NATIVE_TARGET_CAMERA);
  });

  test("a snapshot is requested as base64 with no size or region", async () => {
    const { ref } = await renderReadySurface();
    mockMapModule.takeSnapshot.mockResolvedValue("QUJD");

    await expect(ref.current.takeSnapshot()).resolves.toBe("data:image/jpeg;base64,QUJD");
    expect(JSON.parse(mockMapModule.takeSnapshot.mock.lastCall[1])).toMatchObject({
      result: "base64",
      width: 0,
      height: 0,
      region: {},
    });
  });
});
