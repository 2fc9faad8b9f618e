import { act, fireEvent, screen } from "@testing-library/react-native";
import { computeSplit } from "../../src/utils/geometry/split/computeSplit";
import { renderApp } from "./renderApp";
import { SQUARE_100_M } from "./shapes";

/** Opens a measurement on Detail with areas in m². `input` overrides its fields, and `savedSettings` splits it. */
export async function openDetailWithSplit({ savedSettings, ...input } = {}) {
  const app = await renderApp();
  const measurement = await app.services.library.createMeasurement({
    name: "North field",
    points: SQUARE_100_M,
    defaultNames: { project: "My Project", folder: "General" },
    ...input,
  });
  if (savedSettings) {
    const split = computeSplit(measurement, savedSettings.kind, savedSettings.parameters);
    await app.services.splits.saveSplit(measurement, split);
  }
  await act(async () => app.stores.settings.getState().updateSettings({ areaUnit: "m2" }));
  await app.navigate("Detail", { measurementId: measurement.id });
  return { ...app, measurement };
}

export async function openSplitScreen(options) {
  const app = await openDetailWithSplit(options);
  await app.navigate("Split", { measurementId: app.measurement.id });
  return app;
}

export async function typeIntoField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
