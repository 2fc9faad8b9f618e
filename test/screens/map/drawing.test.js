import { act, screen } from "@testing-library/react-native";
import { DRAG_LIFT } from "../../../src/screens/Map/editor/useHandleDrag";
import {
  FIELD_CAMERA,
  getMainFigure,
  getPanGesture,
  getReadoutDetail,
  renderMap,
  tapPoints,
} from "../../support/mapScreen";
import { findMap, pressControl, restartApp } from "../../support/renderApp";
import { createRing, createSquare, offsetPoint, SQUARE_100_M } from "../../support/shapes";

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE_100_M;
// 156,543.03 m × cos(21°) ÷ 2¹⁸
const METERS_PER_POINT = 0.5575;

test("shows the first-use hint until the first point, and the perimeter before the area", async () => {
  await renderMap();
  expect(screen.getByText("Tap each corner of your land.")).toBeOnTheScreen();

  await tapPoints([SOUTH_WEST, SOUTH_EAST]);

  expect(screen.queryByText("Tap each corner of your land.")).toBeNull();
  expect(getMainFigure()).toHaveTextContent("Area");
  expect(getReadoutDetail()).toHaveTextContent("Perimeter 200 m · 2 points");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("a double tap adds one point", async () => {
  await renderMap([SOUTH_WEST, offsetPoint(3, 2, SOUTH_WEST)]);

  expect(getReadoutDetail()).toHaveTextContent("1 point");
});

test("center mode ignores taps, and adds the point under a moving crosshair once", async () => {
  const { stores } = await renderMap();
  await pressControl("Center", "radio");
  await tapPoints([SOUTH_WEST]);
  const map = await findMap();
  await act(async () => map.props.onCameraMove({ ...FIELD_CAMERA, center: NORTH_EAST }));

  await pressControl("Add point");
  await pressControl("Add point");

  expect(stores.draft.getState().points).toEqual([NORTH_EAST]);
});

test("a selected vertex is copied, and taps still add points", async () => {
  const { platform } = await renderMap([{ lat: 21.0001234, lng: 105.7998766 }, SOUTH_EAST]);

  await pressControl("Point 1");
  await pressControl("Copy coordinates");
  await tapPoints([NORTH_EAST]);

  expect(platform.clipboard.text).toBe("21.000123,105.799877");
  expect(getReadoutDetail()).toHaveTextContent(/ 3 points$/);
});

test("a selected vertex is deleted", async () => {
  const { stores } = await renderMap(SQUARE_100_M);

  await pressControl("Point 2");
  await pressControl("Delete point");

  expect(stores.draft.getState().points).toEqual([SOUTH_WEST, NORTH_EAST, NORTH_WEST]);
});

test("a midpoint handle inserts a vertex in its edge", async () => {
  const { stores } = await renderMap(SQUARE_100_M);

  await pressControl("Insert a point after point 1");

  const { lat, lng } = offsetPoint(0, -50);
  expect(stores.draft.getState().points[1]).toEqual({ lat: expect.closeTo(lat, 7), lng: expect.closeTo(lng, 7) });
});

test("the area and the native outline follow a drag", async () => {
  await renderMap(SQUARE_100_M);
  const emitPan = getPanGesture("vertex-0-2");

  await emitPan("onStart");
  await emitPan("onUpdate", 100 / METERS_PER_POINT, DRAG_LIFT);

  expect(getMainFigure()).toHaveTextContent("1.50");
  expect((await findMap()).props.drawing.polygons[0].points[2].lng).toBeCloseTo(offsetPoint(150, 50).lng, 5);
});

test("crossing edges show a warning and can still be saved", async () => {
  await renderMap([SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST]);

  expect(screen.getByText("Edges cross — area may be wrong")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("Clear asks only above two points", async () => {
  await renderMap([SOUTH_WEST, SOUTH_EAST]);
  await pressControl("Clear drawing");
  expect(getReadoutDetail()).toHaveTextContent("0 points");

  await tapPoints([SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);
  await pressControl("Clear drawing");
  await pressControl("Cancel");

  expect(getReadoutDetail()).toHaveTextContent(/ 3 points$/);
});

test("the camera and the unfinished shape survive a restart", async () => {
  await restartApp(await renderMap(SQUARE_100_M));

  expect((await findMap()).props.initialCamera).toEqual(FIELD_CAMERA);
  expect(getMainFigure()).toHaveTextContent("1.00");
});

test("a point from Search is added once", async () => {
  const app = await renderMap([SOUTH_WEST]);

  await app.navigate("Map", { addedPoint: NORTH_EAST });
  await pressControl("Undo");
  await app.navigate("Settings");
  await pressControl("Back");

  expect(app.stores.draft.getState().points).toEqual([SOUTH_WEST]);
});

test("an exclusion refuses a point outside the outline and says why", async () => {
  await renderMap(SQUARE_100_M);
  await pressControl("More");
  await pressControl(/^Exclude an area/);

  await tapPoints([...createSquare(50), offsetPoint(-80, 0)]);
  await pressControl("Done");

  expect(screen.getByText("An exclusion must stay inside the outline.")).toBeOnTheScreen();
  expect(getMainFigure()).toHaveTextContent("0.750");
});

test("thousands of vertices mount a bounded number of views", async () => {
  const { stores } = await renderMap();
  const offsetsM = Array.from({ length: 5000 }, (_, step) => [90 * Math.cos(step / 800), 90 * Math.sin(step / 800)]);

  await act(async () => stores.draft.getState().appendVertices(createRing(offsetsM)));

  const { polygons, circles } = (await findMap()).props.drawing;
  expect(screen.getAllByLabelText(/^Point /)).toHaveLength(circles.length);
  expect(circles.length).toBeLessThanOrEqual(48);
  expect(polygons[0].points.length).toBeLessThanOrEqual(1500);
});
