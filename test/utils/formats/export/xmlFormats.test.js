import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";
import { serializeGpx } from "../../../../src/utils/formats/export/gpx";
import { serializeKml } from "../../../../src/utils/formats/export/kml";
import { createMeasurement, FENCE, HOSTILE_NAME, PLOT_WITH_HOLE } from "./sampleMeasurements";

async function parseExport(serialize, measurements) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const document = parser.parseFromString(await serialize(measurements), "text/xml");
  const listElements = (tagName) => [...document.getElementsByTagName(tagName)];
  return { listElements, listTexts: (tagName) => listElements(tagName).map(({ textContent }) => textContent) };
}

describe.each([
  ["KML", serializeKml],
  ["GPX", serializeGpx],
])("%s", (_format, serialize) => {
  test("keeps markup characters in a name as text", async () => {
    const { listTexts } = await parseExport(serialize, [PLOT_WITH_HOLE]);

    expect(listTexts("name")).toEqual([HOSTILE_NAME]);
  });

  test("drops the characters that XML 1.0 forbids and keeps astral ones", async () => {
    const { listTexts } = await parseExport(serialize, [createMeasurement({ name: "a\u0000b\uD800c\uFFFF🌾" })]);

    expect(listTexts("name")).toEqual(["abc🌾"]);
  });
});

describe("KML", () => {
  test("writes a hole as an inner boundary", async () => {
    const { listTexts } = await parseExport(serializeKml, [PLOT_WITH_HOLE]);

    expect(listTexts("innerBoundaryIs").map((text) => text.split(" ").length)).toEqual([5]);
  });

  test("writes a line as an open LineString", async () => {
    const { listTexts } = await parseExport(serializeKml, [FENCE]);

    expect(listTexts("LineString").map((text) => text.split(" ").length)).toEqual([3]);
  });

  test("writes the plot colour as aabbggrr", async () => {
    const { listTexts } = await parseExport(serializeKml, [createMeasurement({ color: "green" })]);

    expect(listTexts("color")).toEqual(["ff81b910", "3381b910"]);
  });

  test.each([
    ["Wet in spring\nR&D plot", "Wet in spring\nR&D plot"],
    ["<img src=x>\n&amp;", "<p>&lt;img src=x&gt;<br>&amp;amp;</p>"],
  ])("writes the note %j so that a viewer shows it as typed", async (note, expectedDescription) => {
    const { listTexts } = await parseExport(serializeKml, [createMeasurement({ note })]);

    expect(listTexts("description")).toEqual([expectedDescription]);
  });
});

describe("GPX", () => {
  test("closes an outer ring, omits its hole and leaves a line open", async () => {
    const { listElements } = await parseExport(serializeGpx, [PLOT_WITH_HOLE, FENCE]);

    expect(listElements("trk").map((track) => track.getElementsByTagName("trkpt").length)).toEqual([5, 3]);
  });

  test("writes coordinates as decimals within the schema's range", async () => {
    const points = [
      { lat: 1e-7, lng: 180 },
      { lat: 1, lng: 179 },
    ];

    const { listElements } = await parseExport(serializeGpx, [createMeasurement({ kind: "line", points })]);

    const [trackPoint] = listElements("trkpt");
    expect([trackPoint.getAttribute("lat"), trackPoint.getAttribute("lon")]).toEqual([
      "0.000000100000",
      "-180.000000000000",
    ]);
  });
});
