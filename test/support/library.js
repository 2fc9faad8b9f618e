import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { renderApp } from "./renderApp";
import { SQUARE_100_M } from "./shapes";

/** Mounts the app with a measurement for each of `inputs`, which default to a 1 ha square in the default folder. */
export async function renderAppWithPlots(inputs, platform) {
  const app = await renderApp(platform);
  const plots = await app.services.library.createMeasurements(
    inputs.map((input) => ({ points: SQUARE_100_M, ...input })),
  );
  return { ...app, plots };
}

/** Mounts the app on the Detail screen of a new measurement, "North field" unless `input` says otherwise. */
export async function renderDetail(input, platform) {
  const { plots, ...app } = await renderAppWithPlots([{ name: "North field", ...input }], platform);
  await app.navigate("Detail", { measurementId: plots[0].id });
  await screen.findByRole("button", { name: "Edit shape" });
  return { ...app, measurement: plots[0] };
}

export async function typeText(label, text) {
  const input = (await screen.findAllByLabelText(label)).find(({ type }) => type === "TextInput");
  await act(async () => fireEvent.changeText(input, text));
}

/** Presses a button of the confirmation dialog, once that shows `title`. */
export async function answerDialog(title, buttonName) {
  await screen.findByRole("heading", { name: title });
  const dialog = screen.UNSAFE_root.findAll(({ type, props }) => type === "View" && props.role === "alertdialog").at(
    -1,
  );
  await act(async () => fireEvent.press(within(dialog).getByRole("button", { name: buttonName })));
}
