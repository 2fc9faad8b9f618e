import { range } from "es-toolkit";
import { parseImportFile } from "../../../../src/utils/formats/import/parseImportFile";
import {
  encodeText,
  formatGpx,
  formatKml,
  formatKmlPolygon,
  formatKmlRing,
  formatPlacemark,
} from "../../../support/importFiles";
import { createSquare, offsetPoint, SQUARE_100_M } from "../../../support/shapes";

const POLYGON = formatKmlPolygon(SQUARE_100_M);
const PLACEMARK = formatPlacemark("Field", POLYGON);
const TRIANGLE = [
  { lat: 21, lng: 105 },
  { lat: 21, lng: 105.001 },
  { lat: 21.001, lng: 105 },
];
const LONG_RING = range(6000).map((index) => offsetPoint(500 * Math.cos(index / 955), 500 * Math.sin(index / 955)));

const parseText = (text) => parseImportFile(encodeText(text));
const parseKml = (content) => parseText(formatKml(content));
const readPlacemark = async (content) => (await parseKml(`<Placemark>${content}</Placemark>`)).measurements[0];
const formatRawPolygon = (text) =>
  `<Polygon><outerBoundaryIs><LinearRing><coordinates>${text}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
const formatTrackPoints = (points, content = "") =>
  points.map(({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}">${content}</trkpt>`).join("\n");

describe("XML", () => {
  test("ignores markup inside comments, CDATA sections and attribute values", async () => {
    const decoy = `<!-- ${PLACEMARK} --><Snippet><![CDATA[</Document>${PLACEMARK}]]></Snippet>`;

    const { measurements } = await parseKml(`${decoy}<Placemark id="a>b/>"><name>Only</name>${POLYGON}</Placemark>`);

    expect(measurements.map(({ name }) => name)).toEqual(["Only"]);
  });

  test("expands no declared or external entity", async () => {
    const doctype = '<!DOCTYPE kml [<!ENTITY a "xx"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "neighbour.txt">]>';

    const { measurements } = await parseText(`${doctype}<kml>${formatPlacemark("&b;&c;", POLYGON)}</kml>`);

    expect(measurements[0].name).toBe("&b;&c;");
  });

  test("reads a Placemark that has no kml element around it", async () => {
    expect((await parseText(PLACEMARK)).measurements).toHaveLength(1);
  });

  test.each([
    ["another root element", "<html><body>Not found</body></html>"],
    ["a missing end tag", formatKml(PLACEMARK).replace("</kml>", "")],
    ["a mismatched end tag in an unused element", formatKml(`<Style><a></b></Style>${PLACEMARK}`)],
    ["an unterminated comment", formatKml(`${PLACEMARK}<!-- `)],
    ["a name of 100,000 elements", formatKml(formatPlacemark("<b/>".repeat(100_000), POLYGON))],
    ["100,000 nested elements", formatKml("<Folder>".repeat(100_000))],
    [
      "a track point without its closing quote",
      formatGpx(`<trk>${formatTrackPoints(TRIANGLE)}<trkpt lat="1" lon="2/></trk>`),
    ],
    ["a track point that xmldom cannot read", formatGpx(`<trk>${formatTrackPoints(TRIANGLE)}<trkpt "1" ="2"/></trk>`)],
  ])("refuses %s", async (_title, text) => {
    await expect(parseText(text)).rejects.toMatchObject({ code: "invalid_format" });
  });
});

describe("KML", () => {
  test.each([
    ["line breaks and tabs", "\r\n\t105,21,0\r\n\t105.001,21,0\r\n\t105,21.001,0\r\n"],
    ["spaces around commas", "105 , 21 105.001 ,21 105, 21.001"],
    ["signs and exponents", "+105,2.1e1 1.05001E2,21 105,21.001"],
    ["CDATA", "<![CDATA[105,21 105.001,21 105,21.001]]>"],
  ])("reads coordinates with %s", async (_title, text) => {
    expect((await readPlacemark(formatRawPolygon(text))).points).toEqual(TRIANGLE);
  });

  test.each([
    ["decimal commas", "105,8,21,5 105,9,21,5 105,8,21,6"],
    ["a missing latitude", "105,21 105.001, 105,21.001,0 105.002"],
    ["letters", "105,21 105.0o1,21 105,21.001"],
  ])("skips a ring with %s instead of guessing", async (_title, text) => {
    const { skipped } = await parseKml(formatPlacemark("Bad", formatRawPolygon(text)) + PLACEMARK);

    expect(skipped).toEqual([{ name: "Bad", reason: "invalid_coordinates" }]);
  });

  test("reads a ring that is longer than one chunk of text", async () => {
    const polygon = formatKmlPolygon(LONG_RING).replaceAll(",", " , ");

    expect((await readPlacemark(polygon)).points).toEqual(LONG_RING);
  });

  test("keeps the holes of a polygon that spans several batches", async () => {
    const holes = range(400).map((index) =>
      createSquare(2, offsetPoint((index % 20) * 4 - 40, Math.floor(index / 20) * 4 - 40)),
    );

    expect((await readPlacemark(formatKmlPolygon(SQUARE_100_M, holes))).holes).toEqual(holes);
  });

  test("finds the outer ring after its hole, and ignores an empty hole", async () => {
    const hole = createSquare(10);
    const inner = `<innerBoundaryIs>${formatKmlRing(hole)}<LinearRing><coordinates/></LinearRing></innerBoundaryIs>`;

    const measurement = await readPlacemark(POLYGON.replace("<outerBoundaryIs>", `${inner}<outerBoundaryIs>`));

    expect(measurement).toMatchObject({ points: SQUARE_100_M, holes: [hole] });
  });

  test("reads each of several outer rings as a polygon", async () => {
    const polygon = POLYGON.replace(
      "</Polygon>",
      `<outerBoundaryIs>${formatKmlRing(TRIANGLE)}</outerBoundaryIs></Polygon>`,
    );

    const { measurements } = await parseKml(formatPlacemark("Farm", polygon));

    expect(measurements.map(({ points }) => points)).toEqual([SQUARE_100_M, TRIANGLE]);
  });

  test("falls back from a blank name to a Data element called name in any letter case", async () => {
    const data =
      '<ExtendedData><Data name="owner"><value>Ana</value></Data><Data name="NAME"><displayName>Label</displayName><value> Lot 4 </value></Data></ExtendedData>';

    expect((await readPlacemark(`<name> </name>${data}${POLYGON}`)).name).toBe("Lot 4");
  });

  test("takes no name from the author or the folder", async () => {
    const placemark = `<Placemark><atom:author><atom:name>Ana</atom:name></atom:author>${POLYGON}</Placemark>`;

    expect((await parseKml(`<Folder><name>Farm</name>${placemark}</Folder>`)).measurements[0].name).toBe("");
  });

  test.each([
    ["plain text", "pH &lt; 6\nlime in &lt;spring&gt;", "pH < 6\nlime in <spring>"],
    ["escaped HTML", "Rice&lt;br&gt;Caf&amp;eacute; &amp;amp; tea", "Rice\nCafé & tea"],
    ["elements", "<p>Rice</p><p>Maize</p>", "Rice\nMaize"],
    [
      "an attribute table",
      "<![CDATA[<html><head><style>td{}</style></head>\n<table>\n<tr>\n<td>Crop</td>\n<td>Rice</td>\n</tr>\n<tr><td>Year</td><td>2024</td></tr></table><script>run()</script>]]>",
      "Crop: Rice\nYear: 2024",
    ],
  ])("turns a description of %s into a note", async (_title, description, note) => {
    expect((await readPlacemark(`<description>${description}</description>${POLYGON}`)).note).toBe(note);
  });

  test("reports what it skips, and why", async () => {
    const { skipped } = await parseKml(
      [
        formatPlacemark("Well", "<Point><coordinates>105,21</coordinates></Point>"),
        formatPlacemark("Ditch", "<LineString><coordinates>105,21 106,21 106,22</coordinates></LineString>"),
        formatPlacemark("Stub", formatRawPolygon("105,21 106,21 105,21 106,21")),
        formatPlacemark("Pond", formatKmlPolygon(SQUARE_100_M, [SQUARE_100_M])),
        formatPlacemark("Memo", ""),
        "<NetworkLink><name>Live</name><Link><href>https://maps.example.test/a.kml</href></Link></NetworkLink>",
        "<NetworkLink><Url><href>other.kml</href></Url></NetworkLink>",
        PLACEMARK,
      ].join(""),
    );

    expect(skipped.map(({ name, reason }) => `${name}: ${reason}`)).toEqual([
      "Well: point",
      "Ditch: open_line",
      "Stub: too_few_points",
      "Pond: no_area",
      "Memo: no_geometry",
      "Live: remote_link",
      "other.kml: missing_link",
    ]);
  });
});

describe("GPX", () => {
  test("reads a track that spans several batches, with its name after the points", async () => {
    const points = formatTrackPoints(LONG_RING, "<name>Point</name><extensions><hr:rate>90</hr:rate></extensions>");

    const { measurements } = await parseText(
      formatGpx(`<trk><trkseg>${points}</trkseg><name>Walk</name><desc>Wet</desc></trk>`),
    );

    expect(measurements).toEqual([{ name: "Walk", note: "Wet", points: LONG_RING, holes: [], isTextShortened: false }]);
  });

  test("reads decimal commas, which are unambiguous in an attribute", async () => {
    const points = formatTrackPoints(TRIANGLE).replaceAll(".", ",");

    expect((await parseText(formatGpx(`<trk><trkseg>${points}</trkseg></trk>`))).measurements[0].points).toEqual(
      TRIANGLE,
    );
  });

  test("does not read a missing coordinate as 0", async () => {
    const text = formatGpx(`<trk><trkseg>${formatTrackPoints(TRIANGLE)}<trkpt lat="21" lon=""/></trkseg></trk>`);

    await expect(parseText(text)).rejects.toMatchObject({
      code: "no_polygons",
      details: { skipped: [{ reason: "invalid_coordinates" }] },
    });
  });
});
