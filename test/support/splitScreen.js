import { act } from "@testing-library/react-native";
import { computeSplit } from "../../src/utils/geometry/split/computeSplit";
import { renderAppWithPlots } from "./library";

/** Opens a measurement on Detail with areas in m². `input` overrides its fields, and `savedSettings` splits it. */
export async function openDetailWithSplit({ savedSettings, ...input } = {}) {
  const { plots, ...app } = await renderAppWithPlots([{ name: "North field", ...input }]);
  const [measurement] = plots;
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
