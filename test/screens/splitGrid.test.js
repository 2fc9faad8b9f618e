import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { isPointInRing } from "../../src/utils/geometry/ring";
import { createRectangle } from "../support/concaveShapes";
import { typeText } from "../support/library";
import { findMap, pressControl, tapMap } from "../support/renderApp";
import { createSquare, offsetPoint, SQUARE_100_M } from "../support/shapes";
import { openSplitScreen } from "../support/splitScreen";

const savedSettings = { kind: "grid", parameters: { cellSizeM: 50, rotationDeg: 0 } };

test("selecting a row highlights its cell on the map", async () => {
  await openSplitScreen({ savedSettings });
  await screen.findByLabelText("Cell size");

  await pressControl(/^Cell 2,/);

  const { polygons } = (await findMap()).props.drawing;
  const highlights = polygons.filter(({ key }) => key.startsWith("split-selection"));
  expect(highlights.map(({ points }) => isPointInRing(offsetPoint(25, 25), points))).toEqual([true]);
});

test("tapping a cell on the map selects its row", async () => {
  await openSplitScreen({ savedSettings });
  await screen.findByLabelText("Cell size");

  await tapMap(offsetPoint(-25, -25));

  expect(screen.getByRole("button", { name: /^Cell \d,/, selected: true })).toHaveAccessibleName(/^Cell 3,/);
});

test("on a small phone, tapping a cell replaces the fields with the list", async () => {
  await openSplitScreen({ savedSettings });
  for (const testId of ["split-screen", "split-panel-area"]) {
    fireEvent(await screen.findByTestId(testId), "layout", { nativeEvent: { layout: { width: 320, height: 568 } } });
  }
  expect(screen.queryByTestId("split-list")).toBeNull();

  await tapMap(offsetPoint(25, -25));

  expect(screen.getByRole("button", { name: /^Cell 4,/ })).toBeSelected();
  expect(screen.queryByLabelText("Cell size")).toBeNull();
});

test("aligns the grid with the longest side", async () => {
  await openSplitScreen({ points: createRectangle(40, 60, { bearingDeg: 30 }) });
  await typeText("Cell size", "20");

  await pressControl("Align to longest side");

  expect(screen.getByLabelText("Rotation")).toHaveDisplayValue("30");
  expect(await screen.findByLabelText("6 cells, 6 whole")).toBeOnTheScreen();
});

test("too many cells offers a size that fits", async () => {
  await openSplitScreen({ points: createSquare(10_000) });
  await typeText("Cell size", "1");
  await screen.findByText("That makes more than 2,000 cells. Try a bigger cell size.");
  expect(screen.getByRole("button", { name: "Save grid" })).toBeDisabled();

  await pressControl("Use 250 m cells");

  expect(await screen.findByLabelText("1,600 cells, 1,600 whole")).toBeOnTheScreen();
});

test("an invalid number shows its error and hides the previous result", async () => {
  await openSplitScreen({ savedSettings });

  await typeText("Rotation", "360");

  expect(screen.getByText("Enter a number from 0 to 359.")).toBeOnTheScreen();
  expect(screen.queryByTestId("split-list")).toBeNull();
  expect(screen.getByRole("button", { name: "Save grid" })).toBeDisabled();
});

test("Save pressed before the preview has caught up stores the typed size", async () => {
  const { services, measurement } = await openSplitScreen({ savedSettings });
  await typeText("Cell size", "12,5");

  await pressControl("Save grid");

  await screen.findByText("Grid saved");
  expect((await services.splits.getSplit(measurement.id)).cells).toHaveLength(64);
});

test("crossing edges lead to editing the shape", async () => {
  const { navigation } = await openSplitScreen({ points: [0, 2, 1, 3].map((index) => SQUARE_100_M[index]) });
  await screen.findByText("The edges of this shape cross. Fix the shape first, then split it.");

  await pressControl("Edit shape");

  expect(navigation.getCurrentRoute().name).toBe("Map");
});

test("leaving with edited settings asks first", async () => {
  const { navigation } = await openSplitScreen({ savedSettings });
  await typeText("Cell size", "20");

  await act(async () => navigation.goBack());
  expect(navigation.getCurrentRoute().name).toBe("Split");

  await pressControl("Discard");
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Detail"));
});

test("a failed save shows its error and keeps the settings", async () => {
  const { services } = await openSplitScreen({ savedSettings });
  jest.spyOn(services.splits, "saveSplit").mockRejectedValue(new Error("write failed"));

  await pressControl("Save grid");

  expect(await screen.findByText("That didn't work. Please try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Cell size")).toHaveDisplayValue("50");
});
