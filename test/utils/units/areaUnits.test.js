import { AREA_UNIT_GROUPS, AREA_UNITS, resolveAreaUnit } from "../../../src/utils/units/areaUnits";
import { splitIntoCompoundUnits } from "../../../src/utils/units/compoundUnits";
import { chooseScaleBarLength } from "../../../src/utils/units/lengthUnits";

// prettier-ignore
const EXPECTED_SIZES_M2 = {
  m2: 1, are: 100, hectare: 10_000, km2: 1e6, acre: 4046.8564224, yd2: 0.83612736, ft2: 0.09290304, mi2: 2_589_988.110336,
  sao: 360, mau: 3600, cong: 1000, rai: 1600, ngan: 400, squareWa: 4, ubin: 14.0625,
  tsubo: 3.305785124, tan: 991.735537190, pyeong: 3.305785124, mu: 666.666666667,
  cent: 40.468564224, guntha: 101.17141056, marla: 25.29285264, kanal: 505.8570528, bigha: 2529.285264,
  ropani: 508.73704704, aana: 31.79606544,
  dunam: 1000, arpent: 3418.894, morgen: 2500, cuerda: 3930.395625, manzana: 6988.96, alqueire: 24_200,
};

function getCompoundValues(areaM2, unitCode, unitSizes) {
  return splitIntoCompoundUnits(areaM2, unitCode, unitSizes).map(({ value }) => value);
}

test("there are 32 units in 5 groups", () => {
  expect([AREA_UNITS.length, AREA_UNIT_GROUPS.length]).toEqual([32, 5]);
});

test.each(Object.entries(EXPECTED_SIZES_M2))("one %s is %d m²", (code, expectedSizeM2) => {
  expect(resolveAreaUnit(code).m2PerUnit).toBeCloseTo(expectedSizeM2, 7);
});

test("kanal follows the local size of marla", () => {
  expect(resolveAreaUnit("kanal", { marla: 20 })).toMatchObject({ m2PerUnit: 400, region: "custom" });
});

describe("compound units", () => {
  test("one hectare is 6 rai 1 ngan 0 square wa", () => {
    expect(getCompoundValues(10_000, "rai")).toEqual([6, 1, 0]);
  });

  test("rounding the smallest unit carries into the larger ones", () => {
    expect(getCompoundValues(1599.9, "ngan")).toEqual([1, 0, 0]);
  });

  test("mẫu and sào use the local size", () => {
    expect(getCompoundValues(6250, "sao", { sao: 500 })).toEqual([1, 2.5]);
  });

  test("a unit without a family has no parts", () => {
    expect(splitIntoCompoundUnits(10_000, "hectare")).toBeNull();
  });
});

test.each([
  [290, "m", { value: 200, unit: "m" }],
  [7400, "m", { value: 5, unit: "km" }],
  [100, "mi", { value: 200, unit: "ft" }],
  [2000, "ft", { value: 1, unit: "mi" }],
])("the scale bar within %d m for the unit %s is %j", (maxLengthM, lengthUnit, expected) => {
  expect(chooseScaleBarLength(maxLengthM, lengthUnit)).toMatchObject(expected);
});
