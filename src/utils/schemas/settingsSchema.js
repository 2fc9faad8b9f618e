import * as v from "valibot";
import { chooseInitialLanguage, LANGUAGE_NAMES } from "../languages";
import { AREA_UNITS, LOCAL_UNIT_SIZES, MAX_LOCAL_UNIT_SIZE_M2, MIN_LOCAL_UNIT_SIZE_M2 } from "../units/areaUnits";
import { LENGTH_UNITS } from "../units/lengthUnits";
import { getRegionalUnitSettings } from "../units/regionalDefaults";

export const MAP_STYLES = ["satellite", "hybrid", "standard", "highDetail"];
export const COORDINATE_FORMATS = ["decimal", "dms", "utm"];
export const LIBRARY_SORT_ORDERS = ["date", "name", "area"];
const MIN_GPS_ACCURACY_THRESHOLD_M = 2;
const MAX_GPS_ACCURACY_THRESHOLD_M = 50;

const areaUnitSchema = v.picklist(AREA_UNITS.map(({ code }) => code));

export const settingsSchema = v.object({
  language: v.picklist(Object.keys(LANGUAGE_NAMES)),
  areaUnit: areaUnitSchema,
  recentAreaUnits: v.array(areaUnitSchema),
  unitSizes: v.record(
    v.picklist(Object.keys(LOCAL_UNIT_SIZES)),
    v.pipe(v.number(), v.minValue(MIN_LOCAL_UNIT_SIZE_M2), v.maxValue(MAX_LOCAL_UNIT_SIZE_M2)),
  ),
  lengthUnit: v.picklist(Object.keys(LENGTH_UNITS)),
  coordFormat: v.picklist(COORDINATE_FORMATS),
  mapStyle: v.picklist(MAP_STYLES),
  librarySortOrder: v.picklist(LIBRARY_SORT_ORDERS),
  showsSavedPlots: v.boolean(),
  isSnappingEnabled: v.boolean(),
  gpsAccuracyThresholdM: v.pipe(
    v.number(),
    v.minValue(MIN_GPS_ACCURACY_THRESHOLD_M),
    v.maxValue(MAX_GPS_ACCURACY_THRESHOLD_M),
  ),
});

/** `locales` is the device's non-empty list of `{ languageTag, regionCode }`. */
export function createDefaultSettings(locales) {
  return {
    language: chooseInitialLanguage(locales),
    ...getRegionalUnitSettings(locales[0].regionCode),
    unitSizes: {},
    coordFormat: "decimal",
    mapStyle: "satellite",
    librarySortOrder: "date",
    showsSavedPlots: true,
    isSnappingEnabled: true,
    gpsAccuracyThresholdM: 10,
  };
}
