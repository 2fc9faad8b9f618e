import { act, screen, waitFor } from "@testing-library/react-native";
import { createExportedMeasurement } from "../support/exportScenario";
import { pressControl, renderApp } from "../support/renderApp";

test("acceptance 8: for a free user PDF opens Premium, and GeoJSON still reaches the share sheet", async () => {
  const app = await renderApp();
  const { sharedFiles } = app.platform.shareSheet;
  const { id } = await createExportedMeasurement(app);
  await app.navigate("Export", { scope: { measurementIds: [id] } });

  await pressControl(/^PDF report/);

  expect(app.navigation.getCurrentRoute().name).toBe("Premium");

  await act(async () => app.navigation.goBack());
  await pressControl(/^GeoJSON/);

  await waitFor(() => expect(screen.getByText("File created")).toBeOnTheScreen());
  expect(sharedFiles.map(({ name }) => name)).toEqual(["North field.geojson"]);
  expect(JSON.parse(new TextDecoder().decode(sharedFiles[0].bytes)).features[0].geometry.type).toBe("Polygon");
});
