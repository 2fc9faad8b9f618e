import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppError } from "../../src/utils/AppError";
import { createFakePlaceSearch, FIXED_PLACES } from "../fakes/fakePlaceSearch";
import { findMap, pressControl, renderApp, restartApp } from "../support/renderApp";

const [FIRST_PLACE, SECOND_PLACE] = FIXED_PLACES;

async function openSearch(placeSearch) {
  const app = await renderApp();
  Object.assign(app.services.placeSearch, placeSearch);
  await app.navigate("Search");
  return app;
}

async function typeQuery(text) {
  fireEvent.changeText(await screen.findByRole("searchbox"), text);
}

async function expectMapCenter(center) {
  await findMap();
  await waitFor(() => expect(screen.getByTestId("map-surface").props.camera.center).toEqual(center));
}

test("a chosen place moves the map, and is a recent search after a restart", async () => {
  const app = await openSearch();

  await typeQuery("munchen");
  await pressControl("Munich, Bavaria, Germany");
  await expectMapCenter({ lat: 48.13743, lng: 11.57549 });
  await (await restartApp(app)).navigate("Search");

  expect(await screen.findByText("Munich")).toBeOnTheScreen();
  await pressControl("Clear");
  expect(screen.queryByText("Munich")).toBeNull();
});

test("searches once, 300 ms after the last keystroke", async () => {
  const placeSearch = createFakePlaceSearch();
  await openSearch(placeSearch);
  const field = await screen.findByRole("searchbox");
  const setTimeoutSpy = jest.spyOn(global, "setTimeout");

  ["j", "ja", "jam"].forEach((text) => fireEvent.changeText(field, text));

  expect(setTimeoutSpy).toHaveBeenCalledWith(expect.any(Function), 300);
  setTimeoutSpy.mockRestore();
  await screen.findByText(FIRST_PLACE.locality);
  expect(placeSearch.queries).toEqual(["jam"]);
});

test("a slow earlier query does not replace a later one's results", async () => {
  let resolveSlowQuery;
  const placeSearch = createFakePlaceSearch(async (query) =>
    query === "slow" ? new Promise((resolve) => (resolveSlowQuery = resolve)) : [SECOND_PLACE],
  );
  await openSearch(placeSearch);
  await typeQuery("slow");
  await waitFor(() => expect(placeSearch.queries).toEqual(["slow"]));
  await typeQuery("fast");
  await screen.findByText(SECOND_PLACE.locality);

  await act(async () => resolveSlowQuery([FIRST_PLACE]));

  expect(screen.queryByText(FIRST_PLACE.locality)).toBeNull();
  expect(screen.getByText(SECOND_PLACE.locality)).toBeOnTheScreen();
});

test("the bundled search works offline and makes no request", async () => {
  const { platform } = await openSearch();
  act(() => platform.network.setOnline(false));

  await typeQuery("서울");

  expect(await screen.findByText("Seoul")).toBeOnTheScreen();
  expect(platform.network.requestedUrls).toEqual([]);
});

test.each([
  ["Search needs a connection", new AppError("search_unreachable", "no connection")],
  ["Couldn't load this", new Error("asset read failed")],
])("a failure shows “%s” and can be retried", async (expectedText, error) => {
  await openSearch(createFakePlaceSearch(jest.fn().mockRejectedValueOnce(error).mockResolvedValue([FIRST_PLACE])));
  await typeQuery("jam");
  await screen.findByText(expectedText);

  await pressControl("Try again");

  expect(await screen.findByText(FIRST_PLACE.locality)).toBeOnTheScreen();
});

test.each([
  ["zzzzqq", "No place found"],
  ["105.8, 21.5", "Couldn't read these coordinates"],
  ["https://maps.app.goo.gl/AbC123", "No position in this link"],
])("%s explains why there is no result", async (text, expectedTitle) => {
  await openSearch();

  await typeQuery(text);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test.each([
  ["Show on map", []],
  ["Add as a point", [{ lat: 47.5, lng: -99.25 }]],
])("“%s” moves the map to pasted coordinates", async (buttonName, expectedPoints) => {
  const { stores } = await openSearch();

  await typeQuery("47°30′N 99°15′W");
  await pressControl(buttonName);

  await expectMapCenter({ lat: 47.5, lng: -99.25 });
  expect(stores.draft.getState().points).toEqual(expectedPoints);
});
