import Papa from "papaparse";
import { serializeCsv } from "../../../../src/utils/formats/export/csv";
import { createMeasurement, FENCE, HOSTILE_NAME, PLOT_WITH_HOLE } from "./sampleMeasurements";

async function readRows(measurements, options) {
  return Papa.parse(await serializeCsv(measurements, options), { header: true, skipEmptyLines: true }).data;
}

const createLineFrom = (point) =>
  createMeasurement({ kind: "line", points: [point, { ...point, lng: point.lng - 1 }] });

test("starts with a byte order mark, so that Excel reads UTF-8", async () => {
  expect(await serializeCsv([FENCE])).toMatch(/^\uFEFFname,/);
});

test("writes a row for each vertex of the outline and of each hole", async () => {
  const rows = await readRows([PLOT_WITH_HOLE]);

  expect(rows.map(({ name, hole, point }) => [name, hole, point])).toEqual(
    ["", "1"].flatMap((hole) => ["1", "2", "3", "4"].map((point) => [HOSTILE_NAME, hole, point])),
  );
});

test("gives each vertex of a line its outgoing edge, and the last one none", async () => {
  const rows = await readRows([FENCE]);

  expect(rows.map((row) => row.edge_length_m)).toEqual(["30.000", "40.000", ""]);
  expect(rows[0].edge_bearing_deg).toBe("90.0000");
});

test("writes the figures once, in a measurement's first row", async () => {
  const rows = await readRows([{ ...PLOT_WITH_HOLE, roofPitchDeg: 60, accuracyM: 3.2 }]);

  const columns = ["area_m2", "gross_area_m2", "excluded_area_m2", "sloped_area_m2", "gps_accuracy_m"];
  expect(columns.map((column) => Number(rows[0][column]))).toEqual(
    [9600, 10_000, 400, 19_200, 3.2].map((value) => expect.closeTo(value, 2)),
  );
  expect(rows.filter((row) => row.area_m2 !== "")).toHaveLength(1);
});

test.each(["=1+1", "+1", "-1+1", "@SUM(A1)", "\t=1", " =1", "=1\n2", "＝1"])(
  "marks the name %j as text for a spreadsheet",
  async (name) => {
    const [row] = await readRows([createMeasurement({ name })]);

    expect(row.name).toBe(`'${name}`);
  },
);

test("leaves a negative coordinate a number", async () => {
  const [row] = await readRows([createLineFrom({ lat: -33.5, lng: -70.25 })]);

  expect([row.latitude, row.longitude]).toEqual(["-33.500000000000", "-70.250000000000"]);
});

test("adds UTM columns when UTM is the coordinate format", async () => {
  // The central meridian of zone 31 meets the equator at the false origin.
  const [row] = await readRows([createLineFrom({ lat: 0, lng: 3 })], { coordFormat: "utm" });

  expect([row.utm_zone, row.utm_easting_m, row.utm_northing_m]).toEqual(["31N", "500000.000", "0.000"]);
});

test("leaves the UTM columns empty north of 84°", async () => {
  const [row] = await readRows([createLineFrom({ lat: 85, lng: 3 })], { coordFormat: "utm" });

  expect([row.utm_zone, row.utm_easting_m, row.utm_northing_m]).toEqual(["", "", ""]);
});

test("adds a DMS column when DMS is the coordinate format", async () => {
  const [row] = await readRows([createLineFrom({ lat: -33.5, lng: -70.25 })], { coordFormat: "dms" });

  expect(row.coordinate_dms).toBe("33°30′00.00″S 70°15′00.00″W");
});
