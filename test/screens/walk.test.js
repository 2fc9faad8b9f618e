import { act, screen, waitFor } from "@testing-library/react-native";
import { createTestPlatform } from "../fakes/createTestPlatform";
import { createFakeLocation } from "../fakes/fakeLocation";
import { findMap, pressControl, renderApp } from "../support/renderApp";
import { createSquare, offsetPoint } from "../support/shapes";
import { emitWalk } from "../support/walking";

const SQUARE = createSquare(40);

async function openWalkMode(locationOverrides) {
  const app = await renderApp(createTestPlatform({ location: createFakeLocation(locationOverrides) }));
  await findMap();
  await pressControl("Walk", "radio");
  return {
    ...app,
    walk: (path, options) => act(async () => emitWalk(app.platform, path, options)),
    getPoints: () => app.stores.draft.getState().points,
  };
}

test("a walked boundary shows its area once it is finished", async () => {
  const { walk } = await openWalkMode();
  await pressControl("Start");
  await walk([...SQUARE, SQUARE[0]]);
  expect(screen.getByText("Good ±3 m")).toBeOnTheScreen();
  expect(screen.getByTestId("main-figure")).toHaveTextContent(/^≈0.1[56]/);

  await pressControl("Finish");

  expect(await screen.findByText("0.160")).toBeOnTheScreen();
});

test("says that it is waiting for a better fix, until the threshold is raised", async () => {
  const { walk } = await openWalkMode();
  await walk([SQUARE[0]], { accuracyM: 14, stopDurationS: 2 });
  expect(screen.getByText("Waiting for an accuracy of 10 m or better.")).toBeOnTheScreen();

  await pressControl("GPS accuracy, Poor ±14 m");
  await pressControl("20 m or better", "radio");
  await walk([SQUARE[0]], { accuracyM: 14, stopDurationS: 2 });

  expect(screen.getByText("Fair ±14 m")).toBeOnTheScreen();
  expect(screen.queryByText(/Waiting/)).toBeNull();
});

test("Add corner adds one point from averaged fixes", async () => {
  const { walk, getPoints } = await openWalkMode();

  await pressControl("Add corner");
  await walk([SQUARE[0]], { stopDurationS: 10 });

  expect(getPoints()).toHaveLength(1);
});

test("after a phone call the user is told how far away the last point is", async () => {
  const { platform, walk } = await openWalkMode();
  await pressControl("Start");
  await walk([offsetPoint(0, 0), offsetPoint(30, 0)]);

  await act(async () => platform.device.setForeground(false));
  await act(async () => platform.device.setForeground(true));
  await walk([offsetPoint(80, 0)], { delayS: 60, stopDurationS: 2 });

  expect(screen.getByText("Recording stopped")).toBeOnTheScreen();
  await pressControl(/^Go back first/);
  expect(screen.getByText(/You are 50.0 m from the last point/)).toBeOnTheScreen();
  await pressControl("Resume");
  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test.each([
  [/^Go on from here/, "recording", 0],
  ["Finish the walk", "idle", 2],
])("after an interruption, %s leaves the walk %s", async (choice, expectedPhase, expectedPointCount) => {
  const { platform, stores, walk, getPoints } = await openWalkMode();
  await pressControl("Start");
  await walk(SQUARE.slice(0, 2));
  await act(async () => platform.device.setForeground(false));
  await act(async () => platform.device.setForeground(true));

  await pressControl(choice);

  expect([stores.walk.getState().phase, getPoints().length]).toEqual([expectedPhase, expectedPointCount]);
});

test.each([
  [/^Go on from here/, "recording", 80],
  [/^Go back first/, "paused", 30],
])(
  "after a loss of signal, %s leaves the walk %s with its last fix %d m east",
  async (choice, expectedPhase, expectedEastM) => {
    const { stores, walk } = await openWalkMode();
    await pressControl("Start");
    await walk([offsetPoint(0, 0), offsetPoint(30, 0)]);
    await walk([offsetPoint(80, 0)], { delayS: 60, stopDurationS: 10 });
    expect(screen.getByText(/GPS was lost for 50.0 m/)).toBeOnTheScreen();

    await pressControl(choice);

    await waitFor(() => expect(stores.walk.getState().lastFix.lng).toBeCloseTo(offsetPoint(expectedEastM, 0).lng, 5));
    expect(stores.walk.getState()).toMatchObject({ phase: expectedPhase, bridgedGapM: null });
  },
);

test("Save takes the main button's position from Start once the shape is complete", async () => {
  const { stores } = await openWalkMode();
  const listLabels = () =>
    screen.getAllByRole("button", { name: /^(Start|Save)$/ }).map(({ props }) => props.accessibilityLabel);
  expect(listLabels()).toEqual(["Start", "Save"]);

  await act(async () => stores.draft.getState().appendVertices(SQUARE));

  expect(listLabels()).toEqual(["Save", "Start"]);
});

test("discarding a walk asks first", async () => {
  const { stores, walk } = await openWalkMode();
  await pressControl("Start");
  await walk(SQUARE.slice(0, 2));

  await pressControl("Discard walk");
  expect(stores.walk.getState().phase).toBe("recording");
  await pressControl("Discard");

  expect(stores.walk.getState().phase).toBe("idle");
});

test.each([
  ["Continue from the last point", 4],
  ["Clear them and start again", 0],
])("with points on the map, “%s” keeps %d of them", async (choice, expectedCount) => {
  const { stores, getPoints } = await openWalkMode();
  await act(async () => stores.draft.getState().appendVertices(SQUARE));

  await pressControl("Start");
  await pressControl(choice);

  expect([stores.walk.getState().phase, getPoints().length]).toEqual(["recording", expectedCount]);
});

test("coarse-only permission is explained, with a way to the settings", async () => {
  const { platform } = await openWalkMode({ permission: "coarse" });

  expect(await screen.findByText(/needs precise location/)).toBeOnTheScreen();
  await pressControl("Open settings");

  expect(platform.device.systemSettingsOpenCount).toBe(1);
});
