import { act, fireEvent, screen } from "@testing-library/react-native";
import { pressControl, renderApp } from "../support/renderApp";
import { createSquare } from "../support/shapes";

test.each([
  ["at the equator", { lat: 0, lng: 0 }],
  ["at 21°N", { lat: 21, lng: 105.8 }],
  ["at 45°S", { lat: -45, lng: 170 }],
  ["at 60°N", { lat: 60, lng: 25 }],
  ["across the antimeridian", { lat: -16.8, lng: 180 }],
])("acceptance 7: a 100 m square %s splits at 50 m and 0° into 4 cells of 2,500 m²", async (_, center) => {
  const { services, stores, navigate } = await renderApp();
  const { id: measurementId } = await services.library.createMeasurement({
    name: "Square",
    points: createSquare(100, center),
  });
  await act(async () => stores.settings.getState().updateSettings({ areaUnit: "m2" }));
  await navigate("Detail", { measurementId });

  await pressControl("Grid split");
  fireEvent.changeText(await screen.findByLabelText("Cell size"), "50");
  fireEvent.changeText(screen.getByLabelText("Rotation"), "0");

  expect(await screen.findByLabelText("4 cells, 4 whole")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^Cell \d, Whole, 2,500 m²$/ })).toHaveLength(4);

  await pressControl("Save grid");

  expect(await screen.findByText("50 m cells, rotation 0°")).toBeOnTheScreen();
  const { cells } = await services.splits.getSplit(measurementId);
  expect(cells.map(({ areaM2 }) => Math.round(areaM2))).toEqual([2500, 2500, 2500, 2500]);
});
