const FOOT_M = 0.3048;
const SQUARE_FOOT_M2 = FOOT_M ** 2;
const ACRE_M2 = 43_560 * SQUARE_FOOT_M2;
const SAO_M2 = 360;
const SQUARE_WA_M2 = 4;
const TSUBO_M2 = 400 / 121;
const MARLA_M2 = 272.25 * SQUARE_FOOT_M2;
const ROPANI_M2 = (74 * FOOT_M) ** 2;

export const MIN_LOCAL_UNIT_SIZE_M2 = 1;
export const MAX_LOCAL_UNIT_SIZE_M2 = 1_000_000;

/**
 * The known sizes of each unit that varies by region, default first. `region` is a key of `units.regions`.
 * The setting `unitSizes` maps these codes to the size in m² that the user chose.
 */
export const LOCAL_UNIT_SIZES = {
  sao: [
    { region: "northernVietnam", sizeM2: SAO_M2 },
    { region: "centralVietnam", sizeM2: 500 },
    { region: "southernVietnam", sizeM2: 1000 },
  ],
  cong: [
    { region: "southernVietnam", sizeM2: 1000 },
    { region: "largeCong", sizeM2: 1296 },
  ],
  ubin: [
    { region: "java", sizeM2: 3.75 ** 2 },
    { region: "javaRounded", sizeM2: 14 },
  ],
  guntha: [{ region: "india", sizeM2: 1089 * SQUARE_FOOT_M2 }],
  marla: [
    { region: "pakistanAndIndia", sizeM2: MARLA_M2 },
    { region: "marla225", sizeM2: 225 * SQUARE_FOOT_M2 },
    { region: "marla250", sizeM2: 250 * SQUARE_FOOT_M2 },
  ],
  bigha: [
    { region: "rajasthanAndBihar", sizeM2: 27_225 * SQUARE_FOOT_M2 },
    { region: "bengal", sizeM2: 14_400 * SQUARE_FOOT_M2 },
    { region: "nepal", sizeM2: 72_900 * SQUARE_FOOT_M2 },
  ],
  dunam: [
    { region: "metric", sizeM2: 1000 },
    { region: "iraq", sizeM2: 2500 },
    { region: "cyprus", sizeM2: 1337.8 },
  ],
  morgen: [
    { region: "germany", sizeM2: 2500 },
    { region: "prussia", sizeM2: 2553.22 },
    { region: "southAfrica", sizeM2: 8567 },
  ],
  manzana: [
    { region: "costaRica", sizeM2: 6988.96 },
    { region: "centralAmerica", sizeM2: 7000 },
    { region: "nicaragua", sizeM2: 7042.25 },
    { region: "argentina", sizeM2: 10_000 },
  ],
  alqueire: [
    { region: "saoPaulo", sizeM2: 24_200 },
    { region: "minasGerais", sizeM2: 48_400 },
  ],
};

function defineFixedUnit(code, m2PerUnit, region) {
  return { code, m2PerUnit, region };
}

/** Defines a unit of `baseUnitCount` times the local size of `baseCode`, so that a family changes together. */
function defineVaryingUnit(code, baseCode = code, baseUnitCount = 1) {
  const [{ region, sizeM2 }] = LOCAL_UNIT_SIZES[baseCode];
  return { code, m2PerUnit: baseUnitCount * sizeM2, region, baseCode, baseUnitCount };
}

const UNITS_BY_GROUP = {
  international: [
    defineFixedUnit("m2", 1),
    defineFixedUnit("are", 100),
    defineFixedUnit("hectare", 10_000),
    defineFixedUnit("km2", 1_000_000),
    defineFixedUnit("acre", ACRE_M2),
    defineFixedUnit("yd2", 9 * SQUARE_FOOT_M2),
    defineFixedUnit("ft2", SQUARE_FOOT_M2),
    defineFixedUnit("mi2", 640 * ACRE_M2),
  ],
  southeastAsia: [
    defineVaryingUnit("sao"),
    defineVaryingUnit("mau", "sao", 10),
    defineVaryingUnit("cong"),
    defineFixedUnit("rai", 400 * SQUARE_WA_M2, "thailand"),
    defineFixedUnit("ngan", 100 * SQUARE_WA_M2, "thailand"),
    defineFixedUnit("squareWa", SQUARE_WA_M2, "thailand"),
    defineVaryingUnit("ubin"),
  ],
  eastAsia: [
    defineFixedUnit("tsubo", TSUBO_M2, "japan"),
    defineFixedUnit("tan", 300 * TSUBO_M2, "japan"),
    defineFixedUnit("pyeong", TSUBO_M2, "korea"),
    defineFixedUnit("mu", 10_000 / 15, "china"),
  ],
  southAsia: [
    defineFixedUnit("cent", ACRE_M2 / 100, "southIndia"),
    defineVaryingUnit("guntha"),
    defineVaryingUnit("marla"),
    defineVaryingUnit("kanal", "marla", 20),
    defineVaryingUnit("bigha"),
    defineFixedUnit("ropani", ROPANI_M2, "nepal"),
    defineFixedUnit("aana", ROPANI_M2 / 16, "nepal"),
  ],
  europeAmericas: [
    defineVaryingUnit("dunam"),
    defineFixedUnit("arpent", 3418.894, "quebec"),
    defineVaryingUnit("morgen"),
    defineFixedUnit("cuerda", 3930.395625, "puertoRico"),
    defineVaryingUnit("manzana"),
    defineVaryingUnit("alqueire"),
  ],
};

export const AREA_UNIT_GROUPS = Object.keys(UNITS_BY_GROUP);

export const AREA_UNITS = AREA_UNIT_GROUPS.flatMap((group) =>
  UNITS_BY_GROUP[group].map((unit) => ({ ...unit, group, labelKey: `units.names.${unit.code}` })),
);

/** Returns the unit with the user's local size applied. A size that matches no known one has the region "custom". */
export function resolveAreaUnit(code, unitSizes = {}) {
  const unit = AREA_UNITS.find((candidate) => candidate.code === code);
  const baseSizeM2 = unitSizes[unit.baseCode];
  if (baseSizeM2 === undefined) {
    return unit;
  }
  const knownSize = LOCAL_UNIT_SIZES[unit.baseCode].find(({ sizeM2 }) => sizeM2 === baseSizeM2);
  return { ...unit, m2PerUnit: unit.baseUnitCount * baseSizeM2, region: knownSize?.region ?? "custom" };
}
