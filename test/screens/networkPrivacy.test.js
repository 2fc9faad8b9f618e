import { act, screen } from "@testing-library/react-native";
import { uniq } from "es-toolkit";
import { SHARED_FILE_LIFETIME_MS } from "../../src/services/temporaryFiles";
import { EXPORT_FORMATS } from "../../src/utils/formats/export/exportFormats";
import { createFakeNetwork } from "../fakes/fakeNetwork";
import { createBackupBytes, restoreBackupBytes } from "../support/backups";
import { exportScope } from "../support/exportScenario";
import { seedLibrary } from "../support/libraryState";
import { renderMap, saveDrawing } from "../support/mapScreen";
import { createPremiumPlatform } from "../support/premium";
import { findMap } from "../support/renderApp";
import { SQUARE_100_M } from "../support/shapes";
import { downloadTestRegion, respondWithTile } from "../support/tiles";

const TILE_URL_PATTERN = /^https:\/\/(imagery|parcels)\.example\.test\/\d+\/\d+\/\d+\.(jpg|png)$/;
const NETWORK_GLOBAL_NAMES = ["fetch", "XMLHttpRequest", "WebSocket"];

// Its note and link name a server that the app must not contact.
const KML_WITH_LINKS = `<kml><NetworkLink><Link><href>https://tracker.example.test/a.kml</href></Link></NetworkLink>
  <Placemark><name>Imported</name><description><![CDATA[<img src="https://tracker.example.test/a.png">]]></description>
  <Polygon><outerBoundaryIs><LinearRing><coordinates>105.8,21 105.801,21 105.801,21.001 105.8,21</coordinates>
  </LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`;

function listRouteParams({ project, folder, field }, photoId) {
  const scope = { measurementIds: [field.id] };
  return {
    Project: { projectId: project.id },
    Folder: { folderId: folder.id },
    LibraryMap: { scope },
    Detail: { measurementId: field.id },
    PhotoViewer: { measurementId: field.id, photoId },
    Split: { measurementId: field.id },
    Export: { scope },
    Legal: { page: "privacy" },
  };
}

/** Images and tile overlays load their addresses in native code, where no request spy sees them. */
function listNativelyLoadedUris() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === "string")
    .flatMap(({ props }) => [props.source, props.tileOverlays].flat())
    .map((source) => source?.uri ?? source?.urlTemplate)
    .filter(Boolean);
}

async function visitEveryScreen(app, routeParams) {
  const uris = [];
  for (const routeName of app.navigation.getRootState().routeNames) {
    await app.navigate(routeName, routeParams[routeName]);
    if (screen.queryByTestId("map-canvas")) {
      await findMap();
    }
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
    uris.push(...listNativelyLoadedUris());
    await act(async () => app.navigation.canGoBack() && app.navigation.goBack());
  }
  return uris;
}

async function callEveryService(app) {
  const { platform, services } = app;
  await services.placeSearch.searchPlaces("Hanoi");
  await downloadTestRegion(services.offlineRegions);
  platform.documentPicker.queueFile("links.kml", KML_WITH_LINKS);
  const { plots } = await services.imports.previewFile(await services.imports.pickFile());
  await services.imports.savePlots({ plots });
  // A PNG needs the Export screen's stage, whose map the visit to that screen covers.
  for (const format of Object.keys(EXPORT_FORMATS).filter((name) => name !== "png")) {
    await exportScope(app, {}, { format, title: "Farm" });
  }
  await restoreBackupBytes(app, await createBackupBytes(app), "replace");
}

test("a run through every screen and service requests only tiles, and leaves no temporary file", async () => {
  const globalSpies = NETWORK_GLOBAL_NAMES.map((name) => (globalThis[name] = jest.fn()));
  const platform = createPremiumPlatform({ network: createFakeNetwork(respondWithTile) });
  const { fileSystem, network, pdfRenderer } = platform;
  const app = await renderMap(SQUARE_100_M, platform);
  await saveDrawing("Drawn field");
  let records;
  await act(async () => {
    app.stores.settings.getState().updateSettings({ mapStyle: "highDetail" });
    records = await seedLibrary(app);
    await callEveryService(app);
  });
  const [photo] = await app.services.photos.listPhotos(records.field.id);

  const loadedUris = await visitEveryScreen(app, listRouteParams(records, photo.id));
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + SHARED_FILE_LIFETIME_MS);
  await act(async () => platform.device.setForeground(true));

  expect(uniq(network.requestedUrls.map((url) => new URL(url).host)).sort()).toEqual([
    "imagery.example.test",
    "parcels.example.test",
  ]);
  expect(network.requestedUrls.filter((url) => !TILE_URL_PATTERN.test(url))).toEqual([]);
  expect(globalSpies.flatMap(({ mock }) => mock.calls)).toEqual([]);
  expect(loadedUris).toContain(photo.uri);
  expect(loadedUris.filter((uri) => !/^(file|data):/.test(uri))).toEqual([]);
  expect(pdfRenderer.renderedDocuments[0].html).not.toMatch(/(src|href)="https?:|url\(["']?https?:/);
  expect(fileSystem.listFileUris(fileSystem.cacheDirectoryUri)).toEqual([]);
});
