import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppError } from "../../../src/utils/AppError";
import { enterName, getMainFigure, getReadoutDetail, renderMap, saveDrawing, tapPoints } from "../../support/mapScreen";
import { findMap, pressControl } from "../../support/renderApp";
import { offsetPoint, SQUARE_100_M } from "../../support/shapes";

const UNSAVED_POINT = offsetPoint(0, 90);

async function addSavedPlot({ services, queryClient }) {
  const defaultNames = { project: "My Project", folder: "General" };
  const measurement = await services.library.createMeasurement({
    name: "North field",
    points: SQUARE_100_M,
    defaultNames,
  });
  await act(() => queryClient.invalidateQueries());
  return measurement;
}

describe("saving", () => {
  test("needs a name", async () => {
    await renderMap(SQUARE_100_M);

    await saveDrawing("  ");

    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  });

  test("happens once for a double press", async () => {
    const { services } = await renderMap(SQUARE_100_M);
    await pressControl("Save");
    await enterName("North field");
    const saveButton = screen.getByRole("button", { name: "Save" });

    await act(async () => [1, 2].forEach(() => fireEvent.press(saveButton)));

    await screen.findByRole("heading", { name: "North field" });
    expect(await services.library.listMeasurements({})).toHaveLength(1);
  });

  test("keeps the drawing and the name after a failure, says why, and can be retried", async () => {
    const { services, stores } = await renderMap(SQUARE_100_M);
    jest.spyOn(services.library, "createMeasurement").mockRejectedValueOnce(new AppError("disk_full", "no space"));

    await saveDrawing("North field");

    await screen.findByText(/storage is full/);
    expect(stores.draft.getState().points).toEqual(SQUARE_100_M);
    await pressControl("Save");
    expect(await screen.findByRole("heading", { name: "North field" })).toBeOnTheScreen();
  });
});

describe("editing", () => {
  /** Opens a saved square over an unsaved point, and deletes one of its corners. */
  async function renderEdit() {
    const app = await renderMap([UNSAVED_POINT]);
    const measurement = await addSavedPlot(app);
    await app.navigate("Map", { editedMeasurementId: measurement.id });
    await pressControl("Point 2");
    await pressControl("Delete point");
    return { ...app, measurement };
  }

  test("updates the measurement, shows it, and brings the drawing back", async () => {
    const { services, measurement } = await renderEdit();

    await pressControl("Save");

    await screen.findByRole("heading", { name: "North field" });
    expect(await services.library.listMeasurements({})).toMatchObject([
      { id: measurement.id, areaM2: expect.closeTo(5000, 1) },
    ]);
    await pressControl("Back");
    expect(getReadoutDetail()).toHaveTextContent("1 point");
  });

  test("asks before Android's back button discards it", async () => {
    const { platform, services, measurement } = await renderEdit();

    await act(async () => platform.device.pressBackButton());
    await pressControl("Discard");

    await screen.findByRole("heading", { name: "North field" });
    expect(await services.library.getMeasurement(measurement.id)).toEqual(measurement);
  });

  test("is saved as a new measurement when the original was deleted", async () => {
    const { services, measurement } = await renderEdit();
    await services.library.deleteScope({ measurementIds: [measurement.id] });

    await pressControl("Save");
    await pressControl("Save as new");
    await screen.findByLabelText("Name");
    await pressControl("Save");

    await screen.findByRole("heading", { name: "North field" });
    expect(await services.library.listMeasurements({})).toMatchObject([{ areaM2: expect.closeTo(5000, 1) }]);
  });

  test("shows the name that the measurement is given during the edit", async () => {
    const { navigate, measurement } = await renderEdit();
    await navigate("Detail", { measurementId: measurement.id });
    await pressControl("More");
    await pressControl("Rename");
    fireEvent.changeText(await screen.findByLabelText("Name"), "South field");
    await pressControl("Save");
    await screen.findByRole("heading", { name: "South field" });

    await pressControl("Back");

    expect(await screen.findByText("South field")).toBeOnTheScreen();
  });

  test("continues when the same measurement is opened again", async () => {
    const { navigate, measurement } = await renderEdit();

    await navigate("Map", { editedMeasurementId: measurement.id });

    expect(getMainFigure()).toHaveTextContent("0.500");
  });
});

describe("snapping", () => {
  const NEAR_CORNER = offsetPoint(4, 3, SQUARE_100_M[2]);

  async function renderWithNeighbor() {
    const app = await renderMap();
    await addSavedPlot(app);
    const map = await findMap();
    await waitFor(() => expect(map.props.drawing.polylines).toHaveLength(1));
    return app;
  }

  test("takes a tap to a saved plot's corner, with a haptic", async () => {
    const { stores, platform } = await renderWithNeighbor();

    await tapPoints([NEAR_CORNER]);

    expect(stores.draft.getState().points).toEqual([SQUARE_100_M[2]]);
    expect(platform.haptics.playedNames).toContain("playSelection");
  });

  test("can be turned off", async () => {
    const { stores } = await renderWithNeighbor();
    await pressControl("More");
    await act(async () => fireEvent(screen.getByLabelText("Snap to saved plots"), "valueChange", false));
    await pressControl("Close");

    await tapPoints([NEAR_CORNER]);

    expect(stores.draft.getState().points).toEqual([NEAR_CORNER]);
  });
});
