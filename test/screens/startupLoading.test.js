import { createTestPlatform } from "../fakes/createTestPlatform";
import { findMap, renderApp } from "../support/renderApp";

// Jest does not inline requires as Metro does, so it also loads the few small helpers that other screens import.
const DEFERRED_MODULE_PATTERN = new RegExp(
  [
    "node_modules/(jszip|pako|papaparse|@xmldom|encoding-sniffer)/",
    "src/services/export/(?!exportService)",
    "src/utils/formats/export/(csv|kml|gpx|geoJson|exportTask|dxf/|shapefile/|report/reportHtml|figure/mapFigure)",
    "src/utils/formats/(import/(?!limits|measurementText)|parseXml)",
  ].join("|"),
);

const listLoadedPaths = (pattern) => Object.keys(require.cache).filter((path) => pattern.test(path));

test("the first screen shows without the gazetteer, an exporter, a parser, jszip or an unused language", async () => {
  const openGazetteer = jest.fn();

  await renderApp(createTestPlatform({ openGazetteer }));
  await findMap();

  expect(openGazetteer).not.toHaveBeenCalled();
  expect(listLoadedPaths(DEFERRED_MODULE_PATTERN)).toEqual([]);
  expect(listLoadedPaths(/src\/i18n\/locales\//)).toEqual([expect.stringMatching(/\/en\.json$/)]);
});
