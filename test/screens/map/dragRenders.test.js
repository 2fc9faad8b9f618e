import { getPanGesture, renderMap } from "../../support/mapScreen";
import { pressControl } from "../../support/renderApp";
import { SQUARE_100_M } from "../../support/shapes";

const STEP_COUNT = 10;

// The counted components, with their modules. A render of MapScreen would render MapHeader too.
const COMPONENTS = {
  MapHeader: require("../../../src/screens/Map/MapHeader"),
  MapBanner: require("../../../src/screens/Map/MapBanner"),
  ControlPanel: require("../../../src/screens/Map/panel/ControlPanel"),
  ActionRow: require("../../../src/screens/Map/panel/ActionRow"),
  VertexCard: require("../../../src/screens/Map/panel/VertexCard"),
  Readout: require("../../../src/screens/Map/panel/Readout"),
  EditorMap: require("../../../src/screens/Map/editor/EditorMap"),
  Handle: require("../../../src/screens/Map/editor/Handle"),
  DragMarker: require("../../../src/screens/Map/editor/DragMarker"),
  ScaleBar: require("../../../src/components/map/ScaleBar"),
  MapStatusOverlay: require("../../../src/components/tiles/MapStatusOverlay"),
};

test("a drag step renders only the shape and the readout, and writes nothing", async () => {
  const spies = Object.entries(COMPONENTS).map(([name, module]) => [name, jest.spyOn(module, name)]);
  const { services, platform } = await renderMap(SQUARE_100_M);
  await pressControl("Point 1");
  expect(spies.filter(([, spy]) => spy.mock.calls.length === 0).map(([name]) => name)).toEqual(["DragMarker"]);
  const emitPan = getPanGesture("vertex-0-2");
  await emitPan("onStart");
  const writeSpies = [jest.spyOn(services.database, "runTransaction"), jest.spyOn(platform.keyValueStorage, "setItem")];
  jest.clearAllMocks();

  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await emitPan("onUpdate", step, -step);
  }

  const renderCounts = spies.map(([name, spy]) => [name, spy.mock.calls.length]).filter(([, count]) => count > 0);
  expect(Object.fromEntries(renderCounts)).toEqual({
    EditorMap: STEP_COUNT,
    DragMarker: STEP_COUNT,
    Readout: STEP_COUNT,
  });
  writeSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});
