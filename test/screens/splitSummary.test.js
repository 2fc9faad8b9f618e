import { act, screen } from "@testing-library/react-native";
import { createUShape } from "../support/concaveShapes";
import { pressControl } from "../support/renderApp";
import { createSquare } from "../support/shapes";
import { openDetailWithSplit } from "../support/splitScreen";

const savedSettings = { kind: "grid", parameters: { cellSizeM: 50, rotationDeg: 0 } };

async function listCreatedMeasurements({ services, measurement }) {
  const measurements = await services.library.listMeasurements({ folderId: measurement.folderId });
  return measurements
    .filter(({ id }) => id !== measurement.id)
    .map(({ name, color, areaM2 }) => [name, color, Math.round(areaM2)])
    .sort();
}

test("a cell becomes a measurement in the same folder", async () => {
  const app = await openDetailWithSplit({ savedSettings, color: "green" });

  await pressControl("Save Cell 2 as a measurement");
  await pressControl("Save");

  await screen.findByText("Measurement saved");
  expect(await listCreatedMeasurements(app)).toEqual([["North field – Cell 2", "green", 2500]]);
});

test("a share in two pieces becomes two measurements, whose names keep to 120 characters", async () => {
  const app = await openDetailWithSplit({
    ...createUShape(),
    name: "n".repeat(120),
    savedSettings: { kind: "shares", parameters: { method: "area", fractions: [2 / 7, 5 / 7], bearingDeg: 90 } },
  });

  await pressControl("Save Share 1 as a measurement");
  await pressControl("Save");

  await screen.findByText("2 measurements saved");
  const namePrefix = `${"n".repeat(110)} – Sha`;
  expect(await listCreatedMeasurements(app)).toEqual([
    [`${namePrefix} (1)`, "amber", 900],
    [`${namePrefix} (2)`, "amber", 900],
  ]);
});

test("a row opens the split with its cell selected", async () => {
  await openDetailWithSplit({ savedSettings });

  await pressControl(/^Cell 3,/);

  await screen.findByTestId("split-list");
  expect(screen.getByRole("button", { name: /^Cell 3,/ })).toBeSelected();
});

test("after the shape changes, the cells are gone and the settings are offered again", async () => {
  const { services, queryClient, measurement } = await openDetailWithSplit({ savedSettings });
  await screen.findByText("4 cells · 4 whole");

  await services.library.updateMeasurementShape(measurement.id, { points: createSquare(150), holes: [] });
  await act(() => queryClient.invalidateQueries());

  await screen.findByText("The shape has changed since it was split.");
  expect(screen.queryByRole("button", { name: /^Cell 1,/ })).toBeNull();
  await pressControl("Split again");
  expect(await screen.findByLabelText("9 cells, 9 whole")).toBeOnTheScreen();
});

test("removes the split after a confirmation", async () => {
  const { services, measurement } = await openDetailWithSplit({ savedSettings });

  await pressControl("Remove the split");
  await pressControl("Remove");

  await screen.findByText("Split removed");
  expect(await services.splits.getSplitStatus(measurement.id)).toEqual({ split: null, lastSettings: null });
});
