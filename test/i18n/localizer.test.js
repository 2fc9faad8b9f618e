import { createLocalizer } from "../../src/i18n/createLocalizer";
import { AppError } from "../../src/utils/AppError";
import { createDefaultSettings } from "../../src/utils/schemas/settingsSchema";

function createTestLocalizer(changes) {
  return createLocalizer({ ...createDefaultSettings([{ languageTag: "en-AU", regionCode: "AU" }]), ...changes });
}

test.each([
  [0, "0.00 ha"],
  [12.34, "0.00123 ha"],
  [9999.6, "1.00 ha"],
  [278_400, "27.84 ha"],
  [9_999_960, "1,000 ha"],
  [12_345_678, "1,235 ha"],
])("formats %d m² as %s", (areaM2, expectedText) => {
  expect(createTestLocalizer().formatArea(areaM2)).toBe(expectedText);
});

test("numbers follow the language", () => {
  expect(createTestLocalizer({ language: "de" }).formatAreaValue(278_400)).toBe("27,84");
});

test("an area that leaves the app states the local size of a varying unit", () => {
  const localizer = createTestLocalizer({ areaUnit: "sao", unitSizes: { sao: 500 } });

  expect(localizer.formatAreaWithDefinition(1000)).toBe("2.00 sào (1 sào = 500 m²)");
});

test.each([
  ["m", 2168.4, "2,168 m"],
  ["m", 12.34, "12.3 m"],
  ["km", 2168.4, "2.17 km"],
  ["ft", 100, "328 ft"],
  ["mi", 400, "0.249 mi"],
])("in %s, formats %d m as %s", (lengthUnit, lengthM, expectedText) => {
  expect(createTestLocalizer({ lengthUnit }).formatLength(lengthM)).toBe(expectedText);
});

test("an edge is shown in feet when the perimeter unit is miles", () => {
  expect(createTestLocalizer({ lengthUnit: "mi" }).formatPreciseLength(30.48)).toBe("100.00 ft");
});

test("a bearing that rounds to 360 degrees is shown as 0", () => {
  expect(createTestLocalizer().formatBearing(359.7)).toBe("0°");
});

test("a count selects the plural form and is grouped", () => {
  const { t } = createTestLocalizer();

  expect([1, 1200].map((count) => t("common.pointCount", { count }))).toEqual(["1 point", "1,200 points"]);
});

test("a user's text that looks like a placeholder stays as typed", () => {
  expect(createTestLocalizer().t("errors.number_invalid", { text: "{{text}} $&" })).toBe(
    "“{{text}} $&” isn't a number.",
  );
});

test("an AppError is shown by its code and details", () => {
  const error = new AppError("text_too_long", "name has 81 characters", { details: { maxLength: 80 } });

  expect(createTestLocalizer().formatError(error)).toBe("Use at most 80 characters.");
});

test("any other error hides its technical message", () => {
  expect(createTestLocalizer().formatError(new Error("SQLITE_BUSY"))).toBe("That didn't work. Please try again.");
});

test("the last day of the previous year is yesterday on 1 January", () => {
  const timestamp = new Date(2026, 11, 31, 8).toISOString();

  expect(createTestLocalizer().formatRelativeDate(timestamp, new Date(2027, 0, 1, 23))).toBe("Yesterday");
});
