import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { findTile } from "../../src/utils/tiles/tileGrid";
import { buildXyzUrl } from "../../src/utils/tiles/xyzUrl";
import { createFakeNetwork } from "../fakes/fakeNetwork";
import { getMainFigure, getReadoutDetail, renderMap, tapPoints } from "../support/mapScreen";
import { createPremiumPlatform } from "../support/premium";
import { findMap, pressControl, restartApp } from "../support/renderApp";
import { DEFAULT_ORIGIN, SQUARE_100_M } from "../support/shapes";
import { respondWithTile, TILE_BYTES } from "../support/tiles";

test("acceptance 10: a downloaded region displays in airplane mode, and a plot on it measures correctly", async () => {
  const platform = createPremiumPlatform({ network: createFakeNetwork(respondWithTile) });
  const onlineApp = await renderMap([], platform);
  await onlineApp.navigate("OfflineMaps");
  await pressControl("Download an area");
  fireEvent(await screen.findByLabelText("Radius"), "valueChange", 2);
  fireEvent(screen.getByLabelText("Zoom from"), "valueChange", 15);
  fireEvent(screen.getByLabelText("Zoom to"), "valueChange", 17);
  await screen.findByText(/^~.* MB$/);
  await pressControl("Download");
  await pressControl("Start download");
  await screen.findByText("Ready offline");
  expect(screen.getByText("High detail · 1 km radius, zoom 15–17")).toBeOnTheScreen();

  await act(async () => platform.network.setOnline(false));
  platform.network.requestedUrls.length = 0;
  const offlineApp = await restartApp(onlineApp);
  await offlineApp.navigate("OfflineMaps");
  await pressControl("Open");
  const map = await findMap();
  await waitFor(() => expect(map.props.camera.zoom).toBe(16));
  await screen.findByText("Test imagery");
  await tapPoints(SQUARE_100_M);

  const { urlTemplate } = map.props.tileOverlays.at(-1);
  for (const z of [15, 16, 17]) {
    const tileUri = buildXyzUrl(urlTemplate, findTile(DEFAULT_ORIGIN, z));
    expect(await platform.fileSystem.readBytes(tileUri)).toEqual(TILE_BYTES);
  }
  expect(platform.network.requestedUrls).toEqual([]);
  expect(getMainFigure()).toHaveTextContent("1.00");
  expect(getReadoutDetail()).toHaveTextContent("Perimeter 400 m · 4 points");
});
