import { screen } from "@testing-library/react-native";
import { createPolygonFeature, formatGeoJson } from "../support/importFiles";
import { pressControl, renderApp } from "../support/renderApp";
import { createSquare, offsetPoint, SQUARE_100_M } from "../support/shapes";

test("acceptance 9: a GeoJSON file with 2 polygons becomes two measurements with matching areas", async () => {
  const app = await renderApp();
  const features = [
    createPolygonFeature([SQUARE_100_M], { name: "East paddy" }),
    createPolygonFeature([createSquare(200, offsetPoint(-400, 0))], { name: "West paddy" }),
  ];
  app.platform.documentPicker.queueFile("farm.geojson", formatGeoJson(features));

  await app.navigate("Import");
  await pressControl("Import 2 plots");

  expect(await screen.findByRole("button", { name: /East paddy.*1\.00/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /West paddy.*4\.00/ })).toBeOnTheScreen();
  const measurements = await app.services.library.listMeasurements({});
  expect(Object.fromEntries(measurements.map(({ name, areaM2 }) => [name, areaM2]))).toEqual({
    "East paddy": expect.closeTo(10_000, 2),
    "West paddy": expect.closeTo(40_000, 2),
  });
});
