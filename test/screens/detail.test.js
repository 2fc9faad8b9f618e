import { act, screen, waitFor } from "@testing-library/react-native";
import { answerDialog, renderDetail, typeText } from "../support/library";
import { findMap, pressControl } from "../support/renderApp";
import { createCircle, createRing, createSquare, offsetPoint, SQUARE_100_M } from "../support/shapes";

function expectFigure(label, text) {
  const figure = screen.UNSAFE_root.findAll(({ type, props }) => type === "View" && props.accessible && !props.role);
  expect(figure.map((view) => view.findAllByType("Text").map(({ props }) => props.children))).toContainEqual([
    label,
    text,
  ]);
}

test("shows gross, excluded and net area, and the GPS accuracy", async () => {
  await renderDetail({ points: createSquare(200), holes: [createSquare(100)], source: "gps", accuracyM: 12.5 });

  expectFigure("Gross area", "4.00 ha");
  expectFigure("Excluded", "1.00 ha");
  expectFigure("Net area", "3.00 ha");
  expectFigure("GPS accuracy", "±12.5 m");
});

test("omits the update date when it equals the creation date", async () => {
  await renderDetail();

  expect(screen.getByText(/^Created /)).toBeOnTheScreen();
  expect(screen.queryByText(/^Updated /)).toBeNull();
});

test("a line shows its length and edges, has no closing edge, and offers no split or pitch", async () => {
  await renderDetail({
    kind: "line",
    points: createRing([
      [0, 0],
      [30, 40],
    ]),
  });

  expectFigure("Length", "50.0 m");
  expect(screen.getByText("50.00 m to point 2 · 36.9°")).toBeOnTheScreen();
  expect(screen.getByText("End of the line")).toBeOnTheScreen();
  expect(screen.queryByText(/Grid split|Roof pitch/)).toBeNull();
});

test("warns when edges cross", async () => {
  await renderDetail({ points: [0, 2, 1, 3].map((index) => SQUARE_100_M[index]) });

  expect(screen.getByText("Edges cross — area may be wrong")).toBeOnTheScreen();
});

test("warns when edges cross in an outline of 20,000 points", async () => {
  const circle = createCircle(500, 20_000);

  await renderDetail({ points: circle.with(0, offsetPoint(-600, 0)) });

  expect(await screen.findByText("Edges cross — area may be wrong")).toBeOnTheScreen();
});

test("heads the points of each hole with its area", async () => {
  await renderDetail({ points: createSquare(200), holes: [createSquare(100)] });

  expect(await screen.findByText("Excluded area 1 · 1.00 ha")).toBeOnTheScreen();
});

test("a rise of 9 in 12 makes the sloped area a quarter larger", async () => {
  await renderDetail();
  await pressControl(/^Roof pitch/);
  await pressControl("Rise in 12", "radio");
  await typeText("Rise in 12", "9");

  await pressControl("Save");

  await screen.findByText("36.9° · 9 in 12");
  expectFigure("Sloped area", "1.25 ha");
});

test("the pitch opens as a rise when lengths are in feet", async () => {
  const app = await renderDetail({ roofPitchDeg: 45 });
  await act(async () => app.stores.settings.getState().updateSettings({ lengthUnit: "ft" }));

  await pressControl(/^Roof pitch/);

  expect(screen.getByRole("radio", { name: "Rise in 12" })).toBeChecked();
  expect(screen.getByDisplayValue("12")).toBeOnTheScreen();
});

test("a pitch of 90° is refused with the range", async () => {
  await renderDetail();
  await pressControl(/^Roof pitch/);
  await typeText("Degrees", "90");

  await pressControl("Save");

  expect(screen.getByText("Enter a number from 0 to 85.")).toBeOnTheScreen();
});

test("10,000 vertices render a screenful of rows, and Copy all gives one point a line", async () => {
  const app = await renderDetail({ points: createCircle(500, 10_000) });
  const map = await findMap();
  await waitFor(() => expect(map.props.drawing.polygons).not.toEqual([]));

  await pressControl("Copy all");

  expect(screen.getAllByLabelText(/^Copy point/).length).toBeLessThan(50);
  expect(map.props.drawing.polygons[0].points.length).toBeLessThanOrEqual(2000);
  expect(app.platform.clipboard.text.split("\n").filter((line) => /^\d+\.\d{6},\d+\.\d{6}$/.test(line))).toHaveLength(
    10_000,
  );
});

test("a rename and a new colour show at once", async () => {
  await renderDetail();
  await pressControl("More");
  await pressControl("Rename");
  await typeText("Name", "Top field");
  await pressControl("Save");
  await screen.findByRole("heading", { name: "Top field" });

  await pressControl("More");
  await pressControl("Change colour");
  await pressControl("Pink", "radio");

  const map = await findMap();
  await waitFor(() => expect(map.props.drawing.polygons.at(-1).strokeColor).toBe("#EC4899"));
});

test("Delete does nothing until it is confirmed, and then leaves the screen", async () => {
  const app = await renderDetail();
  await pressControl("More");
  await pressControl("Delete");
  await answerDialog("Delete “North field”?", "Cancel");
  expect(await app.services.library.getMeasurement(app.measurement.id)).not.toBeNull();

  await pressControl("More");
  await pressControl("Delete");
  await answerDialog("Delete “North field”?", "Delete");

  await waitFor(() => expect(app.navigation.getCurrentRoute().name).toBe("Map"));
  expect(await app.services.library.getMeasurement(app.measurement.id)).toBeNull();
});
