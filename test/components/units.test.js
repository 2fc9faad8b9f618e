import { act, fireEvent, screen } from "@testing-library/react-native";
import { UnitPickerSheet } from "../../src/components/units/UnitPickerSheet";
import { pressControl, renderApp, restartApp } from "../support/renderApp";

async function openUnitPicker() {
  const app = await renderApp();
  await act(async () => void app.stores.overlays.getState().openOverlay(UnitPickerSheet, { areaM2: 10_000 }));
  return app;
}

async function typeSaoSize(text) {
  await pressControl("Change the size of one sào");
  fireEvent.changeText(await screen.findByLabelText("Another size"), text);
}

test("a row states the unit's size, its region and the area in it", async () => {
  await openUnitPicker();

  expect(screen.getByRole("radio", { name: "Rai, 1,600 m² · Thailand, 6.25" })).toBeOnTheScreen();
});

test("the chosen unit is the default after a restart", async () => {
  const app = await openUnitPicker();
  await pressControl(/^Rai,/, "radio");

  const { stores } = await restartApp(app);

  expect(stores.settings.getState().areaUnit).toBe("rai");
});

test("a local size of sào changes mẫu with it", async () => {
  await openUnitPicker();
  await pressControl("Change the size of one sào");

  await pressControl(/Central Vietnam/, "radio");

  expect(await screen.findByRole("radio", { name: "Mẫu, 5,000 m² · Central Vietnam, 2.00" })).toBeOnTheScreen();
});

test("the first use of a varying unit asks for its local size", async () => {
  const { stores } = await openUnitPicker();

  await pressControl(/^Sào,/, "radio");
  await pressControl(/^500 m²/, "radio");

  expect(stores.settings.getState()).toMatchObject({ areaUnit: "sao", unitSizes: { sao: 500 } });
});

test("a varying unit whose local size is known is selected in one tap", async () => {
  const { stores } = await openUnitPicker();
  await act(async () => stores.settings.getState().setLocalUnitSize("sao", 500));

  await pressControl(/^Mẫu,/, "radio");

  expect(screen.queryByText("Size of one sào")).toBeNull();
});

test("a typed local size accepts a decimal comma", async () => {
  await openUnitPicker();
  await typeSaoSize("497,5");

  await pressControl("Use this size");

  expect(await screen.findByRole("radio", { name: "Sào, 497.5 m² · Your own size, 20.10" })).toBeOnTheScreen();
});

test("a typed local size of zero is refused beside the field", async () => {
  await openUnitPicker();
  await typeSaoSize("0");

  await pressControl("Use this size");

  expect(screen.getByText("Enter a number from 1 to 1,000,000.")).toBeOnTheScreen();
});

test("the back button asks before it discards typed text", async () => {
  const { platform } = await openUnitPicker();
  await typeSaoSize("497");

  await act(async () => platform.device.pressBackButton());
  await pressControl("Keep editing");

  expect(screen.getByLabelText("Another size")).toHaveDisplayValue("497");
});

test("the back button closes the sheet", async () => {
  const { platform } = await openUnitPicker();

  await act(async () => platform.device.pressBackButton());

  expect(screen.queryByText("Area unit")).toBeNull();
});
