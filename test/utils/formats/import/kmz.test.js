import { parseImportFile } from "../../../../src/utils/formats/import/parseImportFile";
import { createZip, formatKml, formatKmlPolygon, formatPlacemark } from "../../../support/importFiles";
import { SQUARE_100_M } from "../../../support/shapes";

const formatPlot = (name) => formatPlacemark(name, formatKmlPolygon(SQUARE_100_M));
const formatLink = (href) => `<NetworkLink><Link><href>${href}</href></Link></NetworkLink>`;
const parseKmz = async (entries) => parseImportFile(await createZip(entries));
const listNames = async (entries) => (await parseKmz(entries)).measurements.map(({ name }) => name);

test.each([
  ["another letter case", "Layers/NORTH.kml", "layers/North.KML"],
  ["URL encoding", "layers/ru%E1%BB%99ng%201.kml", "layers/ruộng 1.kml"],
  ["a literal percent sign", "100%.kml", "100%.kml"],
  ["backslashes and dots", ".\\layers\\..\\layers\\a.kml", "layers/a.kml"],
  ["another Unicode normalization", "caf\u00e9.kml", "cafe\u0301.kml"],
])("follows a link with %s", async (_title, href, entryName) => {
  expect(await listNames({ "DOC.KML": formatKml(formatLink(href)), [entryName]: formatKml(formatPlot("A")) })).toEqual([
    "A",
  ]);
});

test("resolves links relative to their document, in document order, and reads each entry once", async () => {
  const names = await listNames({
    "b.kml": formatKml(formatPlot("Unlinked")),
    "doc.kml": formatKml(formatLink("layers/a.kml") + formatPlot("C") + formatLink("layers/b.kml")),
    "layers/a.kml": formatKml(formatPlot("A") + formatLink("b.kml")),
    "layers/b.kml": formatKml(formatPlot("B") + formatLink("../doc.kml")),
  });

  expect(names).toEqual(["A", "B", "C"]);
});

test("follows a link to a KMZ inside the KMZ", async () => {
  const inner = await createZip({ "doc.kml": formatKml(formatPlot("Inner")) });

  expect(await listNames({ "doc.kml": formatKml(formatLink("inner.kmz")), "inner.kmz": inner })).toEqual(["Inner"]);
});

test("reports remote links, broken links and documents that nothing links to", async () => {
  const { skipped } = await parseKmz({
    "doc.kml": formatKml(formatLink("https://maps.example.test/extra.kml") + formatLink("gone.kml") + formatPlot("A")),
    "extra.kml": formatKml(formatPlot("B")),
    "__MACOSX/._doc.kml": "resource fork",
  });

  expect(skipped.map(({ reason }) => reason)).toEqual(["remote_link", "missing_link", "unlinked_file"]);
});

test("refuses entries that together inflate to more than 20 MB", async () => {
  const padding = " ".repeat(11 * 1024 * 1024);
  const entries = {
    "doc.kml": formatKml(formatLink("a.kml")) + padding,
    "a.kml": formatKml(formatPlot("A")) + padding,
  };

  await expect(parseKmz(entries)).rejects.toMatchObject({ code: "file_too_large" });
});

test("refuses an entry that inflates past the size that it declares", async () => {
  const bytes = Buffer.from(await createZip({ "doc.kml": formatKml(formatPlot("A")) + " ".repeat(1e6) }));
  const directoryOffset = bytes.lastIndexOf("PK\x01\x02");
  bytes.writeUInt32LE(1000, directoryOffset + 24);

  await expect(parseImportFile(bytes)).rejects.toMatchObject({ code: "invalid_format" });
});

test.each([
  ["no KML entry", { "plots.shp": "binary" }],
  ["a damaged linked entry", { "doc.kml": formatKml(formatPlot("A") + formatLink("a.kml")), "a.kml": "<kml>" }],
])("refuses an archive with %s", async (_title, entries) => {
  await expect(parseKmz(entries)).rejects.toMatchObject({ code: "invalid_format" });
});
