import { screen } from "@testing-library/react-native";
import { pressControl, renderApp, restartApp } from "../support/renderApp";

async function openSettings() {
  const app = await renderApp();
  await app.navigate("Settings");
  return app;
}

test("a new perimeter unit shows at once", async () => {
  await openSettings();
  await pressControl("Perimeter unit, Metres");

  await pressControl("Feet", "radio");

  expect(screen.getByRole("button", { name: "Perimeter unit, Feet" })).toBeOnTheScreen();
});

test("the coordinate format survives a restart", async () => {
  const app = await openSettings();
  await pressControl("Coordinates, Decimal degrees");
  await pressControl(/^UTM/, "radio");

  await (await restartApp(app)).navigate("Settings");

  expect(screen.getByRole("button", { name: "Coordinates, UTM" })).toBeOnTheScreen();
});

test("About shows the version and credits GeoNames", async () => {
  await openSettings();

  await pressControl("About");

  expect(screen.getByText("Version 1.0.0")).toBeOnTheScreen();
  expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
});
